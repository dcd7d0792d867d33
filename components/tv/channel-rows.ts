import { getInitial } from '@/components/catalog/get-initial';
import { type Channel, getChannelName } from '@/lib/catalog/entries';
import type { Language } from '@/lib/i18n/languages';

const GROUPS = ['national', 'regional', 'external'] as const;
const NETWORK_PREFIX = 'DD ';
/** A longer cluster is a conjunct, which can be wider than the tile. */
const MAX_MONOGRAM_LENGTH = 2;

export type ChannelSection = Channel['group'] | 'more';

export type ChannelListRow =
  | { type: 'heading'; key: string; section: ChannelSection }
  | { type: 'channel'; key: string; channel: Channel; isFirst: boolean; isLast: boolean };

function buildSectionRows(
  section: ChannelSection,
  channels: Channel[],
  language: Language,
): ChannelListRow[] {
  if (channels.length === 0) return [];
  const getRank = (channel: Channel): number => (channel.language === language ? 0 : 1);
  const channelRows = [...channels]
    .sort((first, second) => getRank(first) - getRank(second) || first.order - second.order)
    .map<ChannelListRow>((channel, index) => ({
      type: 'channel',
      key: channel.id,
      channel,
      isFirst: index === 0,
      isLast: index === channels.length - 1,
    }));
  return [{ type: 'heading', key: `section:${section}`, section }, ...channelRows];
}

/** The three groups, each with the channels in `language` first. */
export function buildGroupedRows(
  channels: readonly Channel[],
  language: Language,
): ChannelListRow[] {
  return GROUPS.flatMap((group) =>
    buildSectionRows(
      group,
      channels.filter((channel) => channel.group === group),
      language,
    ),
  );
}

/** The channels that play in the app, except `currentChannelId`. */
export function buildOtherChannelRows(
  channels: readonly Channel[],
  currentChannelId: string,
  language: Language,
): ChannelListRow[] {
  const others = channels.filter(
    ({ id, group }) => group !== 'external' && id !== currentChannelId,
  );
  return buildSectionRows('more', others, language);
}

/** The start of the channel's name, after the "DD" that most channels share. */
export function getMonogramText(channel: Channel, language: Language): string {
  const words = getChannelName(channel, language).split(' ');
  // Urdu writes "DD" as one word twice.
  const distinctWord = channel.names.en?.startsWith(NETWORK_PREFIX)
    ? words.find((word) => word !== words[0])
    : undefined;
  const word = distinctWord ?? words.join(' ');
  const initial = /^[A-Za-z]{2}/.exec(word)?.[0] ?? getInitial(word);
  return initial.length > MAX_MONOGRAM_LENGTH ? initial.charAt(0) : initial;
}
