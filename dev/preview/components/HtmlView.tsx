import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {HtmlViewProps} from '../../../services/interfaces';

const FRAME_STYLE: CSSProperties = {flex: 1, width: '100%', border: 0};

/** Loads a blob URL, because fragment links in a `srcdoc` frame resolve against the parent page. */
export function HtmlView({
  html,
  accessibilityLabel,
}: HtmlViewProps): ReactElement {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    const blobUrl = URL.createObjectURL(new Blob([html], {type: 'text/html'}));
    setUrl(blobUrl);
    return () => URL.revokeObjectURL(blobUrl);
  }, [html]);

  return (
    <iframe
      title={accessibilityLabel}
      src={url}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
    />
  );
}
