import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  addBookmark,
  editBookmark,
} from '../../../../src/bookmarks/bookmarkThunks';
import { SiteIcon } from '../../../../src/components/shared/SiteIcon';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import {
  MAX_TITLE_LENGTH,
  type PageLink,
} from '../../../../src/store/recordFields';
import { spacing } from '../../../../src/styles/sizes';
import { parseAddress } from '../components/bookmarks/parseAddress';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FormContent } from '../components/form/FormContent';
import { FormField } from '../components/form/FormField';
import { IconButton } from '../components/IconButton';
import {
  IconTile,
  LARGE_TILE_SIZE,
  TILE_RADIUS_RATIO,
} from '../components/IconTile';
import { Screen } from '../components/Screen';
import { useDeleteBookmark } from '../hooks/useDeleteBookmark';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useOpenInBrowser } from '../hooks/useOpenInBrowser';
import type { PhoneScreenProps } from '../navigation/routes';

export function BookmarkEditorScreen({
  navigation,
  route,
}: PhoneScreenProps<'BookmarkEditor'>): ReactElement {
  const { bookmark } = route.params;
  const text = strings.phone.editor;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const deleteBookmark = useDeleteBookmark();
  const openInBrowser = useOpenInBrowser();
  const { control, formState, handleSubmit, setError, setFocus } =
    useForm<PageLink>({
      defaultValues: { title: bookmark?.title ?? '', url: bookmark?.url ?? '' },
    });
  const closeEditor = useDiscardGuard(formState.isDirty);
  const title = useWatch({ control, name: 'title' });
  const isTitleTooLong = Array.from(title.trim()).length > MAX_TITLE_LENGTH;

  async function saveValues(values: PageLink): Promise<void> {
    const page = { ...values, url: parseAddress(values.url).url ?? values.url };
    const result = await dispatch(
      bookmark ? editBookmark(bookmark, page) : addBookmark(page),
    );
    const message = strings.common.bookmarkResults[result];
    if (result === 'alreadySaved' || result === 'invalidUrl') {
      setError('url', { message }, { shouldFocus: true });
      return;
    }
    // After a failed write the store keeps the edit, and the list offers Retry.
    if (result === 'saved') {
      showToast({ message });
    }
    closeEditor();
  }

  function submitForm(): void {
    // A second submission would report the new bookmark as already saved.
    if (!formState.isSubmitting && navigation.isFocused()) {
      handleSubmit(saveValues)();
    }
  }

  return (
    <Screen
      title={bookmark ? text.editTitle : text.newTitle}
      headerAction={
        bookmark && (
          <IconButton
            icon="open-in-new"
            label={text.open}
            onPress={() => openInBrowser(bookmark.url)}
          />
        )
      }
    >
      <FormContent>
        <View style={styles.icon}>
          {bookmark ? (
            // The saved URL only: following the field would contact half-typed hosts.
            <SiteIcon
              url={bookmark.url}
              title={title.trim() || bookmark.title}
              size={LARGE_TILE_SIZE}
              borderRadius={LARGE_TILE_SIZE * TILE_RADIUS_RATIO}
            />
          ) : (
            <IconTile
              icon="bookmark-plus-outline"
              color="accent"
              size={LARGE_TILE_SIZE}
            />
          )}
        </View>
        <Card>
          <FormField
            control={control}
            name="title"
            label={text.title}
            validate={value =>
              value.trim() === '' ? text.titleRequired : null
            }
            hint={
              isTitleTooLong
                ? text.describeTitleLimit(MAX_TITLE_LENGTH)
                : undefined
            }
            autoFocus={!bookmark}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('url')}
          />
          <FormField
            control={control}
            name="url"
            label={text.address}
            validate={value => parseAddress(value).error}
            placeholder={text.addressPlaceholder}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </Card>
        <Button
          label={text.save}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
        {bookmark && (
          <Button
            variant="plainDanger"
            icon="trash-can-outline"
            label={strings.common.delete}
            onPress={() => {
              deleteBookmark(bookmark.id);
              closeEditor();
            }}
          />
        )}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', paddingTop: spacing.sm },
});
