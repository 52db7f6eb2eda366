import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';

// NativeWind ignores className on components that it has not been told of.
export const Gradient = cssInterop(LinearGradient, { className: 'style' });
