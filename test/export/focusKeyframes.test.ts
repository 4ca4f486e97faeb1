import {FULL_FRAME_RECT} from '../../models';
import {buildFocusKeyframes} from '../../services/export/focus/buildFocusKeyframes';
import {createInteraction, createProject} from '../support/records';
import {expectToContain} from './arbitraries';

const project = createProject();

it('contains the whole tapped control', () => {
  const targetRect = {x: 0, y: 0.4, w: 1, h: 0.2};

  const [{rect}] = buildFocusKeyframes(project, [
    createInteraction({targetRect}),
  ]);

  expectToContain(rect, targetRect);
});

it('stays inside the frame for a tap in a corner', () => {
  const [{rect}] = buildFocusKeyframes(project, [
    createInteraction({x: 1, y: 0}),
  ]);

  expectToContain(FULL_FRAME_RECT, rect);
});

it('holds a field until the typing ends', () => {
  const interaction = createInteraction({
    kind: 'textEntry',
    atMs: 1000,
    endMs: 6000,
  });

  const keyframes = buildFocusKeyframes(project, [interaction]);

  expect(keyframes.map(keyframe => keyframe.atMs)).toEqual([1000, 6000]);
});

it('shows the whole frame for a screen change', () => {
  const [{rect}] = buildFocusKeyframes(project, [
    createInteraction({kind: 'screenChange'}),
  ]);

  expect(rect).toEqual(FULL_FRAME_RECT);
});
