// Stands where Metro would put global.css: the styles that set-up.js compiled for this platform.
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(`${process.env.STYLES_DIR}/${Platform.OS}.json`, 'utf8')));
