import { advanceTime, renderApp } from '@/tests/render-app';

const mockRenderedTexts: string[] = [];

jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text: function RecordingText(props) {
      mockRenderedTexts.push(props.children);
      return <Text {...props} />;
    },
  };
});

test('the minute tick renders no text but the countdown', async () => {
  await renderApp({ now: '2022-01-24T08:00:00+05:30' });
  await advanceTime(5000);
  mockRenderedTexts.length = 0;

  await advanceTime(60_000);

  expect(mockRenderedTexts).toEqual(['Next: Rahu Kalam', 'Starts 8:33\u00A0AM · in 32 min']);
});
