/** Every path uses a square canvas of this size. */
const CANVAS_SIZE = 1024;

/** One left-to-right pass of a chisel tip, which leaves streaks where it lifts. */
const HIGHLIGHTER_PATH = `
  M 190 338 C 400 306 650 278 896 262 Q 922 261 917 286 L 903 362 Q 901 373 889 375 L 790 390
  L 910 386 Q 925 386 922 401 L 900 520 Q 898 531 886 533 L 748 553 L 858 548 Q 872 548 869 562
  L 850 664 Q 846 685 824 687 C 590 704 350 730 126 762 Q 98 765 103 738 L 166 362 Q 170 341 190 338 Z`;

/** The dollar sign is an outline, so the result does not depend on the installed fonts. */
const DOLLAR_SIGN_PATH = `
  M 486 168 H 540 Q 550 168 550 178 V 246
  C 636 257 692 308 697 392 Q 697 402 687 402 H 600 Q 591 402 590 393
  C 585 356 558 337 514 337 C 470 337 444 356 444 387 C 444 418 470 434 512 444 L 564 457
  C 656 478 708 527 708 612 C 708 708 647 766 550 777 V 846 Q 550 856 540 856 H 486 Q 476 856 476 846 V 777
  C 380 767 321 712 316 620 Q 316 610 326 610 H 416 Q 425 610 426 619
  C 431 664 464 685 514 685 C 562 685 593 663 593 629 C 593 597 566 581 516 569 L 460 555
  C 380 536 330 482 330 402 C 330 318 388 259 476 246 V 178 Q 476 168 486 168 Z`;

interface BrandMarkStyle {
  inkColor: string;
  highlighterColor: string;
  /** Transparent if omitted. */
  backgroundColor?: string;
  /** The size relative to the app icon's mark. */
  scale?: number;
}

/** Returns the SVG of an ink dollar sign over a highlighter stroke. */
export function renderBrandMark(style: BrandMarkStyle): string {
  const { inkColor, highlighterColor, backgroundColor = 'none', scale = 1 } = style;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g transform="scale(${scale})" transform-origin="center">
      <path d="${HIGHLIGHTER_PATH}" fill="${highlighterColor}"/>
      <path d="${DOLLAR_SIGN_PATH}" fill="${inkColor}"/>
    </g>
  </svg>`;
}
