import { fillFields, signIn, tapButton } from './app';
import { addHoldings, createMember } from './server';

/** Signs in a new member who has `holdingCount` holdings. It takes the options of `createMember`. */
export async function signInWithHoldingCount(page, holdingCount, memberOptions = {}) {
  const member = await createMember(memberOptions);
  await addHoldings(
    member.uid,
    Array.from({ length: holdingCount }, (_, index) => ({ name: `Round ${index + 1}` })),
  );
  await signIn(page, member);
  await page
    .getByText(/^Round \d+$/)
    .first()
    .waitFor();
  return member;
}

export async function submitNewHolding(page, name) {
  await tapButton(page, 'Add holding');
  await fillFields(page, { Name: name, 'Unit weight': '1', Purity: '1', Cost: '100' });
  await tapButton(page, 'Save');
}
