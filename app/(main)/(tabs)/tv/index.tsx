export { ChannelListScreen as default } from '@/components/tv/ChannelListScreen';
