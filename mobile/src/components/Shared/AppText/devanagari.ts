import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const DEVANAGARI_LETTER_PATTERN = /[\u0904-\u0939]/;
const MIN_LINE_HEIGHT_EM = 1.45;

export function containsDevanagari(children: ReactNode): boolean {
  if (Array.isArray(children)) {
    return children.some(containsDevanagari);
  }
  return typeof children === 'string' && DEVANAGARI_LETTER_PATTERN.test(children);
}

/**
 * Inter has no Devanagari, so the system's font draws it. A phone clips its vowel signs at Inter's
 * line heights, and letter spacing breaks the line that joins its letters.
 */
export function adaptStyleToDevanagari(style: StyleProp<TextStyle>): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  const minLineHeight = Math.round(fontSize * MIN_LINE_HEIGHT_EM);
  return [style, { letterSpacing: 0, lineHeight: Math.max(lineHeight, minLineHeight) }];
}
