/** Reads the mail of the dev server at `url`, and signs in to it. */
export function connectToServer(url) {
    const readOutbox = async () =>
        (await fetch(`${url}/dev/outbox.json`)).json();

    /** Resolves to the mail to `email`, newest first. */
    const listMails = async email =>
        (await readOutbox()).filter(mail => mail.to === email);

    /** Signs the app's account service in with the mailed code. */
    async function signIn(account, email) {
        await account.requestSignIn(email);
        const [{code}] = await listMails(email);
        await account.signInWithCode(code);
    }

    return {url, readOutbox, listMails, signIn};
}
