import {createApiClient} from '../api/createApiClient';
import {createAccountService} from './account/createAccountService';
import {createBackupService} from './backup/createBackupService';
import {createWeatherService} from './weather/createWeatherService';

/**
 * The services that use the server. Initialize `account` before `backup`.
 *
 * @param autoBackupSetting `{getUserId, setUserId}`: the account for which auto backup is on, or null
 */
export function createCloudServices({
    database,
    jobs,
    connectivity,
    adapters,
    autoBackupSetting
}) {
    const {configuration, createId, httpAdapter} = adapters;
    const api = createApiClient({
        serverUrl: configuration.serverUrl,
        httpAdapter,
        connectivity
    });
    const account = createAccountService({
        api,
        adapters,
        connectivity,
        onAccountDeleted: userId => backup.forgetAccount(userId)
    });
    const backup = createBackupService({
        account,
        api,
        autoBackupSetting,
        connectivity,
        createId,
        database,
        jobs
    });

    return {account, backup, weather: createWeatherService({api})};
}
