import { FormHelperText, Skeleton } from '@mui/material';
import { lazy, Suspense } from 'react';
import { required, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { PublicationInput } from '../../../components/Publication';
import { RecordImageEditor } from '../../../components/RecordImage';
import { COVER_FRAME } from './coverFrame';
import { TagsInput } from './TagsInput';

// The editor is large, and no other page needs it.
const BodyInput = lazy(async () => ({ default: (await import('./BodyInput')).BodyInput }));

function NewsInputs() {
  return (
    <>
      <TextInput source="title" validate={required()} />
      <TextInput source="summary" multiline helperText="One or two sentences below the title." />
      <Suspense fallback={<Skeleton variant="rounded" width="100%" height={360} />}>
        <BodyInput />
      </Suspense>
      <TagsInput />
      <PublicationInput />
    </>
  );
}

export function NewsCreate() {
  return (
    <CreatePage title="New article" defaultValues={{ body: '', tags: [] }} redirect="edit">
      <NewsInputs />
      <FormHelperText>You can add a cover picture after saving.</FormHelperText>
    </CreatePage>
  );
}

export function NewsEdit() {
  return (
    <EditPage isDeletable>
      <RecordImageEditor frame={COVER_FRAME} />
      <NewsInputs />
    </EditPage>
  );
}
