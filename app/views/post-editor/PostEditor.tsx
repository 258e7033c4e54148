import {type NewPost, newPostSchema} from '@tailspan/core/posts/post';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {Screen} from '../../components/Screen';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {useDisplayNamePrompt} from '../display-name/useDisplayNamePrompt';
import {postErrorMessages} from '../posts/errorMessages';
import {usePublishMutation} from '../posts/usePublishMutation';
import {CaptionSection} from './CaptionSection';
import {CatchPicker} from './CatchPicker';
import {messages} from './messages';

export const PostEditor = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const initialCatchIds = useRouteParams<'PostEditor'>()?.catchIds ?? [];
  const {requireDisplayName, displayNamePrompt} = useDisplayNamePrompt();
  const [requestPublication] = usePublishMutation();
  // One id for the life of the form, so that a retry cannot create a second post.
  const [postId] = useState(() => createUuid());

  const publishPost = async (post: NewPost): Promise<void> => {
    if (await requireDisplayName()) {
      await requestPublication(post).unwrap();
      showToast(intl.formatMessage(messages.published));
      disableDiscardGuard();
      navigation.popTo('Tabs', {screen: 'Posts'});
    }
  };
  const {onSubmit, errorBanner} = useFormSubmit(publishPost, postErrorMessages);
  const form = useFormik<NewPost>({
    initialValues: {id: postId, catchIds: initialCatchIds, caption: ''},
    validationSchema: newPostSchema,
    onSubmit,
  });
  const disableDiscardGuard = useDiscardGuard(form.dirty);

  const footer = (
    <>
      {form.submitCount > 0 && form.errors.catchIds ? (
        <Banner
          tone="error"
          message={intl.formatMessage(messages.catchRequired)}
        />
      ) : (
        errorBanner
      )}
      <Button
        icon="send"
        label={intl.formatMessage(messages.publish)}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen scrollable={false} footer={footer}>
        <CatchPicker header={<CaptionSection />} />
        {displayNamePrompt}
      </Screen>
    </FormikProvider>
  );
};
