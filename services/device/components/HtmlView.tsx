import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {HtmlViewProps} from '../../interfaces';

// The web view opens a URL outside `originWhitelist` in the system browser. Matching
// every origin sends each navigation to `isDocumentUrl` instead, which refuses it.
const ALL_ORIGINS = ['*'];

/** True for the inline document and its fragment links. */
function isDocumentUrl({url}: {url: string}): boolean {
  return url.startsWith('about:blank');
}

export function HtmlView({
  html,
  accessibilityLabel,
}: HtmlViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{html, baseUrl: 'about:blank'}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isDocumentUrl}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      cacheEnabled={false}
      incognito
    />
  );
}
