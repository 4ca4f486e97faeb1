import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {PreviewPlatform} from './previewPlatform';
import {ScenarioControls} from './ScenarioControls';

const FRAME_SIZES = {
  Phone: {width: 390, height: 844},
  'Small phone': {width: 320, height: 568},
  Tablet: {width: 1180, height: 820},
};

type FrameName = keyof typeof FRAME_SIZES;

/** The app in a device-sized frame, beside the scenario panel. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameName, setFrameName] = useState<FrameName>('Phone');
  const [preview, setPreview] = useState<PreviewPlatform>();

  useEffect(() => {
    const readPreview = (): void =>
      setPreview(frameRef.current?.contentWindow?.preview);
    window.addEventListener('previewready', readPreview);
    return () => window.removeEventListener('previewready', readPreview);
  }, []);

  return (
    <div className="workbench">
      <iframe
        ref={frameRef}
        title="Stepveil"
        src="?workspace=default"
        {...FRAME_SIZES[frameName]}
      />
      <aside>
        <h2>Device</h2>
        <label>
          Size
          <select
            value={frameName}
            onChange={event => setFrameName(event.target.value as FrameName)}>
            {Object.keys(FRAME_SIZES).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {preview && <ScenarioControls preview={preview} />}
      </aside>
    </div>
  );
}
