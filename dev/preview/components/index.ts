import type {PlatformComponents} from '../../../services/interfaces';
import {ConfirmDialog} from './ConfirmDialog';
import {HtmlView} from './HtmlView';
import {Skeleton} from './Skeleton';
import {VideoPlayer} from './VideoPlayer';

export const previewComponents: PlatformComponents = {
  ConfirmDialog,
  HtmlView,
  Skeleton,
  VideoPlayer,
};
