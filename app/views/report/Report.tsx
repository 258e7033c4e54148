import {
  MAX_REPORT_DETAILS_LENGTH,
  type NewReport,
  newReportSchema,
  REPORT_REASONS,
} from '@tailspan/core/posts/report';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {v4 as createUuid} from 'uuid';
import {postsApi} from '../../api/postsApi';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useFormSubmit} from '../../components/forms/useFormSubmit';
import {CheckRow} from '../../components/rows/CheckRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {Screen} from '../../components/Screen';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {messages, reasonMessages} from './messages';

export const Report = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {angler, postId} = useRouteParams<'Report'>();
  const [createReport] = postsApi.useCreateReportMutation();
  // One id for the life of the form, so that a retry cannot create a second report.
  const [reportId] = useState(() => createUuid());

  const sendReport = async (values: Partial<NewReport>): Promise<void> => {
    await createReport(newReportSchema.cast(values)).unwrap();
    showToast(intl.formatMessage(messages.sent));
    disableDiscardGuard();
    navigation.goBack();
  };
  const {onSubmit, errorBanner} = useFormSubmit(sendReport);
  const form = useFormik<Partial<NewReport>>({
    initialValues: {
      id: reportId,
      anglerId: angler.anglerId,
      postId,
      details: '',
    },
    validationSchema: newReportSchema,
    onSubmit,
  });
  const disableDiscardGuard = useDiscardGuard(form.values.details !== '');
  const question = postId ? messages.postQuestion : messages.anglerQuestion;

  const footer = (
    <>
      {form.submitCount > 0 && form.errors.reason ? (
        <Banner
          tone="error"
          message={intl.formatMessage(messages.reasonRequired)}
        />
      ) : (
        errorBanner
      )}
      <Button
        label={intl.formatMessage(messages.send)}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        <Section
          title={intl.formatMessage(question, {name: angler.displayName})}
          description={intl.formatMessage(messages.confidentiality)}>
          <RowGroup>
            {REPORT_REASONS.map(reason => (
              <CheckRow
                key={reason}
                role="radio"
                label={intl.formatMessage(reasonMessages[reason])}
                checked={form.values.reason === reason}
                onPress={() => form.setFieldValue('reason', reason)}
              />
            ))}
          </RowGroup>
        </Section>
        <TextField
          name="details"
          label={intl.formatMessage(messages.details)}
          multiline
          maxLength={MAX_REPORT_DETAILS_LENGTH}
        />
      </Screen>
    </FormikProvider>
  );
};
