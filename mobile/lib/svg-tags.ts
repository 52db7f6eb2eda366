// On the web, metro.config.js gives lucide these in place of react-native-svg's components, which
// are slow to mount and 10 KB of the first visit.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
