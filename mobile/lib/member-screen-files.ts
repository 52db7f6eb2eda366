/// <reference types="expo/types/metro-require" />
import type { Screens } from './member-screens.web';

export const screens: Screens = require.context('../app/(member)', true, /(?<!_layout)\.tsx$/);
