// Metro bundles every file that a library's index names. These are dropped from the indexes,
// which takes an eighth off the first visit. The browser tests run on the result. The app's own
// imports from react-native name the file itself and still work, though without `className`.

const UNUSED = [
  // The app words its own errors.
  /\/zod\/v4\/locales\/index\./,
];

const UNUSED_ON_WEB = [
  ...UNUSED,
  /\/zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema|json-schema-\w+)\./,
  /\/react-native-web\/dist\/exports\/(\w+List|TouchableHighlight|CheckBox|Picker|ProgressBar)\//,
  /\/react-native-web\/.*\/Animated(Flat|Section)List\./,
  /\/react-i18next\/dist\/es\/(Icu)?Trans(WithoutContext)?\./,
  /\/@gluestack-ui\/utils\/lib\/esm\/aria\/(dialog\/|toggle\/|focus\/FocusScope)/,
  /\/react-native-svg\/.*\/xml\./,
  /\/expo-crypto\/build\/aes\//,
  /\/expo-router\/build\/views\/Sitemap\./,
  /\/uuid\/dist\/[\w-]+\/v[13567]\w*\./,
];

/** gluestack's button and input take one function from each of these. */
const NARROWED_ON_WEB = {
  '@react-aria/focus': 'react-aria/useFocusRing',
  '@react-aria/interactions': 'react-aria/useHover',
  '@react-aria/utils': 'react-aria/mergeProps',
};

module.exports = { UNUSED, UNUSED_ON_WEB, NARROWED_ON_WEB };
