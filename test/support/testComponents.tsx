import {Pressable, Text, View} from 'react-native';
import type {
  ConfirmDialogProps,
  HtmlViewProps,
  PlatformComponents,
  SkeletonProps,
} from '../../services/interfaces';
import {FakeVideoPlayer} from './FakeVideoPlayer';

function FakeConfirmDialog({
  isVisible,
  title,
  message,
  actions,
}: ConfirmDialogProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <View aria-modal>
      <Text role="heading">{title}</Text>
      <Text>{message}</Text>
      {actions.map(({label, onPress}) => (
        <Pressable key={label} role="button" onPress={onPress}>
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Shows the HTML source as its text content. */
function FakeHtmlView({html, accessibilityLabel}: HtmlViewProps) {
  return <Text aria-label={accessibilityLabel}>{html}</Text>;
}

function FakeSkeleton({children}: SkeletonProps) {
  return children;
}

export const testComponents: PlatformComponents = {
  ConfirmDialog: FakeConfirmDialog,
  HtmlView: FakeHtmlView,
  Skeleton: FakeSkeleton,
  VideoPlayer: FakeVideoPlayer,
};
