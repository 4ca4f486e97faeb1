import type {PlatformComponents} from '../../interfaces';
import {ConfirmDialog} from './ConfirmDialog';
import {HtmlView} from './HtmlView';
import {Skeleton} from './Skeleton';
import {VideoPlayer} from './VideoPlayer';

export const deviceComponents: PlatformComponents = {
  ConfirmDialog,
  HtmlView,
  Skeleton,
  VideoPlayer,
};
