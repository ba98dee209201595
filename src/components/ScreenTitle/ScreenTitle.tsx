import { maxFontScales } from '../../theme/tokens';
import { Text } from '../Text';

export interface ScreenTitleProps {
  title: string;
  variant: 'display' | 'title' | 'compactTitle' | 'section';
}

/** A heading that ends in the brand's accent dot. */
export function ScreenTitle({ title, variant }: ScreenTitleProps) {
  const textProps = { variant, maxFontSizeMultiplier: maxFontScales.header };
  return (
    <Text role="heading" aria-label={title} numberOfLines={2} {...textProps}>
      {title}
      <Text color="primary" {...textProps}>
        .
      </Text>
    </Text>
  );
}
