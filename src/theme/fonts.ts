import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { WORDMARK_FONT } from './index';

export const FONTS = { [WORDMARK_FONT]: GreatVibes_400Regular, ...Ionicons.font };
