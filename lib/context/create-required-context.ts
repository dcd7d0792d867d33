import { type Context, createContext, use } from 'react';

/** Creates a context and a hook that throws when it is called outside the context's provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = contextName;

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
