// One import a weight: the package's index would put all eighteen into the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Ionicons };
