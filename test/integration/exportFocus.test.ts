import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {noop} from 'es-toolkit';
import {createDesktopAdapters} from '../../dev/desktop';
import {
  getSampleVideoPath,
  listSampleNames,
  RECORDINGS_DIRECTORY,
} from '../../dev/samples';
import {VIDEO_FORMATS} from '../../models';
import {buildFocusKeyframes} from '../../services/export/focus/buildFocusKeyframes';
import {buildLayers} from '../../services/export/video/buildRenderPlan';
import {getVideoLayout} from '../../services/export/video/videoLayout';
import {detectInteractions} from '../../services/interactions/detectInteractions';
import {interpolateCrop} from '../../services/video/interpolateCrop';
import {containsPoint, getCenter} from '../../services/video/rects';
import {createTemporaryDirectory} from '../support/desktop';
import {createTestContext} from '../support/jobs';

it.each(listSampleNames())(
  'has every labelled tap of %s inside the focus crop',
  async sampleName => {
    const {actions, durationMs, width, height} = JSON.parse(
      readFileSync(
        join(RECORDINGS_DIRECTORY, sampleName, 'labels.json'),
        'utf8',
      ),
    );
    const taps = actions.filter(action => action.kind === 'tap');
    const {job, project} = await createTestContext(
      {durationMs, width, height},
      {adapters: createDesktopAdapters(createTemporaryDirectory())},
    );
    copyFileSync(getSampleVideoPath(sampleName), job.videoPath);

    const interactions = await detectInteractions(job, {
      onProgress: noop,
      onFrame: noop,
    });
    const focusKeyframes = buildFocusKeyframes(project, interactions);
    const missedTaps = VIDEO_FORMATS.flatMap(format => {
      const [{cropKeyframes}] = buildLayers(
        getVideoLayout(format, project),
        project,
        focusKeyframes,
      );
      return taps.filter(
        tap =>
          !containsPoint(
            interpolateCrop(cropKeyframes, tap.startMs),
            getCenter(tap.targetRect),
          ),
      );
    });

    expect(taps).not.toHaveLength(0);
    expect(missedTaps).toEqual([]);
  },
);
