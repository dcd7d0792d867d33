export { StackLayout as default } from '@/components/shell/StackLayout';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

// A link to a nested screen keeps the tabs beneath it in the stack.
export const unstable_settings = { anchor: '(tabs)' };
