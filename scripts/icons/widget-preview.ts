const ROW_HEIGHT = 44;
const HEADER_HEIGHT = 32;

/** Generic headlines, as lines of SVG markup in which a tspan marks the amount. */
const HEADLINE_LINES = [
  ['Lab owner sentenced in <tspan>$412 million</tspan>', 'Medicare testing scheme'],
  ['Freight carrier agrees to buy its rival for', '<tspan>$6.2 billion</tspan>'],
  ['Gym members to get <tspan>$27.6 million</tspan> in', 'refunds over cancellation fees'],
] as const;

function renderRow([firstLine, secondLine]: readonly [string, string], index: number): string {
  return `<g transform="translate(14 ${HEADER_HEIGHT + index * ROW_HEIGHT})">
    ${index > 0 ? '<rect width="292" height="1" fill="#E0DED7"/>' : ''}
    <text y="19" font-weight="700">${index + 1}</text>
    <text x="18" y="19">${firstLine}</text>
    <text x="18" y="35">${secondLine}</text>
  </g>`;
}

/** Returns the SVG of the image that Android's widget picker shows. */
export function renderWidgetPreview(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 168" fill="#14161C"
    font-family="Roboto, Inter, sans-serif" font-size="13" font-weight="500">
    <style>tspan { fill: #6E4A00; font-weight: 700 }</style>
    <clipPath id="outline"><rect width="100%" height="100%" rx="20"/></clipPath>
    <g clip-path="url(#outline)">
      <rect width="100%" height="100%" fill="#FFFFFF"/>
      <rect width="100%" height="${HEADER_HEIGHT}" fill="#FFCE32"/>
    </g>
    <text x="14" y="21" font-weight="700">Dollar Docket</text>
    <text x="306" y="21" font-size="11" text-anchor="end">Updated 9:12 AM</text>
    ${HEADLINE_LINES.map(renderRow).join('')}
  </svg>`;
}
