import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONT_MODULES_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/**
 * Registers the font that public/index.html names, so that the preview looks alike
 * on every computer.
 */
export function registerPreviewFont(): void {
  for (const [weight, fontModule] of Object.entries(FONT_MODULES_BY_WEIGHT)) {
    const source = `url("${Asset.fromModule(fontModule).uri}")`;
    document.fonts.add(new FontFace('Preview Inter', source, { weight }));
  }
}
