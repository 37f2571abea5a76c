import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';

const ColorContext = createContext(palettes.light);

/** Follows the phone's appearance with one subscription for the whole app. */
export function ColorProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <ColorContext value={palette}>{children}</ColorContext>;
}

/** The current palette, for props that take a color value instead of a class name. */
export function useColors() {
  return use(ColorContext);
}
