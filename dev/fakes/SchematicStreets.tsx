import { type MouseEventHandler, useId } from 'react';

const PALETTES = {
  light: { street: '#ffffff', block: '#dfe7e2', park: '#cfe5d2' },
  dark: { street: '#36423d', block: '#202b26', park: '#143c2b' },
};

// x, y, width and height of each block in one tile. The last one is a park.
const BLOCKS = [
  [4, 4, 78, 52],
  [90, 4, 56, 52],
  [154, 4, 92, 52],
  [4, 64, 46, 70],
  [58, 64, 88, 70],
  [4, 148, 108, 48],
  [120, 148, 58, 48],
  [186, 148, 60, 48],
  [154, 64, 92, 70],
] as const;

/** A decorative street pattern; it shows no real map data. */
export function SchematicStreets({
  isDark,
  onClick,
}: {
  isDark: boolean;
  onClick: MouseEventHandler;
}) {
  const patternId = useId();
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <svg onClick={onClick} aria-hidden width="100%" height="100%">
      <pattern
        id={patternId}
        width={250}
        height={200}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-14)">
        {BLOCKS.map(([x, y, width, height], index) => (
          <rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={7}
            fill={index === BLOCKS.length - 1 ? palette.park : palette.block}
          />
        ))}
      </pattern>
      <rect width="100%" height="100%" fill={palette.street} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
