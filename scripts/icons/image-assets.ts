import { renderBrandMark } from './brand-mark';
import { renderWidgetPreview } from './widget-preview';

const LIGHT_COLORS = { inkColor: '#14161C', highlighterColor: '#FFCE32' };
const DARK_COLORS = { inkColor: '#FFD968', highlighterColor: '#554100' };
/** The system keeps only the opacity or the luminance of these icons, and adds its own color. */
const MONOCHROME_COLORS = { inkColor: '#FFFFFF', highlighterColor: '#FFFFFF59' };

/** Keeps the mark inside the 66 dp circle that every launcher shows of a 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.6;
const ICON_SIZE = { width: 1024, height: 1024 };

interface ImageAsset {
  svg: string;
  size: { width: number; height: number };
}

export const IMAGE_ASSETS: Record<string, ImageAsset> = {
  'icon.png': {
    svg: renderBrandMark({ ...LIGHT_COLORS, backgroundColor: '#FFFFFF' }),
    size: ICON_SIZE,
  },
  'icon-dark.png': { svg: renderBrandMark(DARK_COLORS), size: ICON_SIZE },
  'icon-tinted.png': {
    svg: renderBrandMark({ ...MONOCHROME_COLORS, backgroundColor: '#000000' }),
    size: ICON_SIZE,
  },
  'adaptive-icon.png': {
    svg: renderBrandMark({ ...LIGHT_COLORS, scale: ADAPTIVE_ICON_SCALE }),
    size: ICON_SIZE,
  },
  'monochrome-icon.png': {
    svg: renderBrandMark({ ...MONOCHROME_COLORS, scale: ADAPTIVE_ICON_SCALE }),
    size: ICON_SIZE,
  },
  'notification-icon.png': {
    svg: renderBrandMark({ ...MONOCHROME_COLORS, scale: 1.2 }),
    size: { width: 96, height: 96 },
  },
  'splash.png': { svg: renderBrandMark(LIGHT_COLORS), size: ICON_SIZE },
  'splash-dark.png': { svg: renderBrandMark(DARK_COLORS), size: ICON_SIZE },
  'widget-preview.png': { svg: renderWidgetPreview(), size: { width: 960, height: 504 } },
};
