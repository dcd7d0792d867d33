import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

/** Completes the pan gesture `testId`. A negative `translationX` is leftwards. */
export async function swipeHorizontally(testId: string, translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ state: State.END, translationX }]));
  await advanceTime();
}
