import regular from '@expo-google-fonts/crimson-text/400Regular/CrimsonText_400Regular.ttf';
import semiBold from '@expo-google-fonts/crimson-text/600SemiBold/CrimsonText_600SemiBold.ttf';
import caps from '../assets/fonts/MateSC-Regular.ttf';
import { FONTS } from './theme';

export const FONT_FILES = { [FONTS.caps]: caps, [FONTS.serif]: regular, [FONTS.strong]: semiBold };
