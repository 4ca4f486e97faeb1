import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_PROJECT_TITLE_LENGTH,
  projectTitleSchema,
  type Project,
} from '../../models';
import {Button, TextField, useAction, useServices} from '../generic';

type TitleEditorProps = {project: Project; onClose(): void};

function isValidTitle(title: string): boolean {
  return projectTitleSchema.safeParse(title).success;
}

/** Saves each valid edit. While the draft is invalid, the project keeps its original title. */
export function TitleEditor({
  project,
  onClose,
}: TitleEditorProps): ReactElement {
  const {t} = useTranslation();
  const {projects} = useServices();
  const [originalTitle] = useState(project.title);
  const [editedTitle, setEditedTitle] = useState<string>();
  const draft = editedTitle ?? originalTitle;
  const isValid = isValidTitle(draft);
  const errorText = draft.trim()
    ? t('projectDetail.title.tooLong', {limit: MAX_PROJECT_TITLE_LENGTH})
    : t('projectDetail.title.empty');

  const [saveTitle] = useAction((title: string) =>
    projects.renameProject(project.id, title),
  );
  // The editor stays open, with its draft, when the write fails.
  const [closeEditor] = useAction((title: string) => {
    if (editedTitle !== undefined && title !== project.title) {
      projects.renameProject(project.id, title);
    }
    onClose();
  });

  function handleChange(text: string): void {
    setEditedTitle(text);
    saveTitle(isValidTitle(text) ? text : originalTitle);
  }

  return (
    <View style={styles.editor}>
      <TextField
        label={t('projectDetail.title.label')}
        value={draft}
        characterLimit={MAX_PROJECT_TITLE_LENGTH}
        error={isValid ? undefined : errorText}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={isValid ? () => closeEditor(draft) : undefined}
      />
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="text"
          isSmall
          onPress={() => closeEditor(originalTitle)}
        />
        <Button
          label={t('common.done')}
          isSmall
          isDisabled={!isValid}
          onPress={() => closeEditor(draft)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
