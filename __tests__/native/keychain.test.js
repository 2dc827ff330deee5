import {
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword
} from 'react-native-keychain';
import {keychain} from '../../native/keychain';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn()
}));

const service = 'com.swathline.app.account';

test.each([
    [{password: 'token'}, 'token'],
    [false, null]
])('reads the entry %j as %j', async (entry, expected) => {
    getGenericPassword.mockResolvedValue(entry);

    expect(await keychain.readSecret()).toBe(expected);
    expect(getGenericPassword).toHaveBeenLastCalledWith({service});
});

test('writes a secret that stays readable while the screen is locked', async () => {
    setGenericPassword.mockResolvedValue({service});

    await keychain.writeSecret('token');

    expect(setGenericPassword).toHaveBeenCalledWith('account', 'token', {
        service,
        accessible: 'afterFirstUnlock'
    });
});

test('rejects when the library reports a failed write', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(keychain.writeSecret('token')).rejects.toThrow('write failed');
});

test('deletes the entry', async () => {
    await keychain.deleteSecret();

    expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
