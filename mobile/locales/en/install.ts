export const install = {
  kakaoTitle: 'Open this in your browser',
  kakaoWhy: 'Inside KakaoTalk the app may not open without signal, and cannot be installed.',
  openInBrowser: 'Open in browser',
  kakaoMenu: 'If nothing happens, choose to open in another browser from KakaoTalk’s menu.',
  homeScreenTitle: 'Put the app on your home screen',
  homeScreenWhy: 'It then opens with one tap, even with no signal.',
  steps: {
    iphone:
      'Tap the browser’s Share button, then “Add to Home Screen”. Open it from there and sign in once more.',
    android: 'Open the browser’s menu, then tap “Add to Home screen”.',
  },
  add: 'Add to home screen',
  gotIt: 'Got it',
  openInApp: 'Open in the phone app',
};
