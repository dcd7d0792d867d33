export { PlayerScreen as default } from '@/components/tv/PlayerScreen';
