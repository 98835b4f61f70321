/** Opens `title` from the Program tab. `listName` is `Quizzes` or `Surveys`. */
export async function openQuestionnaire(phone, listName, title) {
  await phone.getTab('Program').click();
  await phone.getButton(new RegExp(listName)).click();
  await phone.getButton(new RegExp(title)).click();
}

/** Chooses one answer per question by its label, and stays on the last question. */
export async function chooseAnswers(phone, labels) {
  for (const [index, label] of labels.entries()) {
    if (index > 0) {
      await phone.getButton('Next').click();
    }
    await phone.getByRole('radio', label).click();
  }
}

export async function submitAnswers(phone) {
  await phone.getButton('Review answers').click();
  await phone.getButton('Submit answers').click();
}
