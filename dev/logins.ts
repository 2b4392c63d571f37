// The dev app imports this file, so it must not import anything from Node.

export interface TestLogin {
  email: string;
  name: string;
  note: string;
}

export const OWNER_LOGIN: TestLogin = {
  email: 'owner@example.com',
  name: 'Alex Rivera',
  note: 'Owner of the demo workspace',
};

export const MEMBER_LOGIN: TestLogin = {
  email: 'member@example.com',
  name: 'Jordan Lee',
  note: 'Member of the demo workspace',
};

export const TEST_LOGINS: TestLogin[] = [
  OWNER_LOGIN,
  MEMBER_LOGIN,
  { email: 'new@example.com', name: 'Sam Carter', note: 'Has no workspace yet' },
];

/** The Auth emulator takes plain JSON in place of a token signed by Google. */
export function googleIdTokenFor({ email, name }: { email: string; name: string }): string {
  return JSON.stringify({ sub: email, email, email_verified: true, name });
}
