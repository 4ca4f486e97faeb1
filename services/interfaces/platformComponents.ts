import type {ComponentType, ReactElement, Ref} from 'react';

export type VideoPlayerHandle = {
  /** Displays the last source frame whose timestamp, floored to milliseconds, is ≤ `timeMs`. */
  seekTo(timeMs: number): void;
};

/** The video fills the parent exactly, so the parent sets the aspect ratio. It has no controls. */
export type VideoPlayerProps = {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  isPlaying: boolean;
  onLoad(): void;
  onTimeChange(timeMs: number): void;
  onEnd(): void;
  onError(): void;
};

/** The view fills its parent, runs no script and follows no external link. */
export type HtmlViewProps = {html: string; accessibilityLabel: string};

export type DialogAction = {
  label: string;
  role: 'primary' | 'default' | 'destructive' | 'cancel';
  onPress(): void;
};

export type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  actions: DialogAction[];
  onDismiss(): void;
};

/** Each leaf view of `children` is drawn as a placeholder shape. */
export type SkeletonProps = {children: ReactElement};

/** Components whose libraries load on a phone only. */
export type PlatformComponents = {
  VideoPlayer: ComponentType<VideoPlayerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
  Skeleton: ComponentType<SkeletonProps>;
};
