import { waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, it } from 'vitest';
import { ErrorResponse, findField, renderPage } from '../../../../test/renderPage';
import { CreatePage } from '../../../components/FormPages';
import { TagsInput } from './TagsInput';

function TagsForm() {
  return (
    <CreatePage defaultValues={{ tags: [] }}>
      <TagsInput />
    </CreatePage>
  );
}

it("shows the server's refusal of one tag at the field", async () => {
  const message = 'Must have at most 40 characters';
  const page = renderPage([{ name: 'news', create: TagsForm }], '/news/create', {
    'POST /news': new ErrorResponse(400, { fieldErrors: { 'tags.0': message } }),
  });
  const tagsField = await findField('Tags');
  await userEvent.type(tagsField, 'Tips{Enter}');

  await page.submitForm();

  await waitFor(() => expect(tagsField).toHaveAccessibleDescription(message));
});
