import Svg, { Circle, Path } from 'react-native-svg';

/** Ionicons has no motorcycle. This one uses its 512-unit grid and its 32-unit round stroke. */
export function MotorcycleIcon({ size, color }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 512 512"
      fill="none"
      stroke={color}
      strokeWidth={32}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Circle cx={424} cy={364} r={60} />
      <Path d="M68 348a60 60 0 1 0 116 0" />
      <Path d="M388 240l-92 104H28v-12a96 96 0 0 1 96-96h88v108" />
      <Path d="M92 176h120M284 88h60l80 276M356 124h56" />
    </Svg>
  );
}
