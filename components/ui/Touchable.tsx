import { clsx } from 'clsx';
import { Pressable, type PressableProps, type Role } from 'react-native';

import { useServices } from '@/lib/services';

const SELECTION_ROLES: Role[] = ['radio', 'switch', 'checkbox', 'tab'];

type TouchableProps = Omit<PressableProps, 'onPress' | 'role'> & {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  role?: Role;
};

/** The base of every control: a label, a role, a pressed state, and a haptic on selection. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  className,
  ...pressableProps
}: TouchableProps) {
  const { haptics } = useServices();

  function handlePress(): void {
    if (SELECTION_ROLES.includes(role)) haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      className={clsx('min-h-12 active:opacity-60', className)}
    />
  );
}
