/** Adds to the web renderer what React Native has on a phone. */
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleFontOf(component: ForwardRefComponent, fontScale: number): void {
  const renderUnscaled = component.render;
  component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/** Emulates the system's text size. Call it once, before the first render. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  scaleFontOf(Text as unknown as ForwardRefComponent, fontScale);
  scaleFontOf(TextInput as unknown as ForwardRefComponent, fontScale);
}

/** The bottom sheet's text input calls this method on blur. */
export function addFocusedInputLookup(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
