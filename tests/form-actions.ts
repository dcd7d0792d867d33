import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './user-actions';

export function typeInField(label: string, text: string) {
  const field = screen.getAllByLabelText(label).find((element) => element.props.onChangeText);
  if (!field) throw new Error(`No text field has the label "${label}"`);
  fireEvent.changeText(field, text);
}

/** Opens the date field `label`, and presses each of `choices` in its picker. */
export async function pickDate(label: string, choices: string[]) {
  await pressButton(new RegExp(`^${label},`));
  for (const choice of choices) await pressButton(choice);
}
