import BackgroundActions from 'react-native-background-actions';
import {createBackgroundService} from '../../native/backgroundService';
import {setPlatform} from '../support/setPlatform';

jest.mock('react-native-background-actions', () => ({
    start: jest.fn(),
    stop: jest.fn(),
    updateNotification: jest.fn()
}));

const NOTIFICATION = {title: 'Recording', description: 'North quarter'};

let service;

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetAllMocks();
    BackgroundActions.start.mockImplementation(async runTask => {
        runTask();
    });
    setPlatform('android');
    service = createBackgroundService();
});
afterEach(() => jest.restoreAllMocks());

test('starts a location service whose notification names the job', async () => {
    await service.startService(NOTIFICATION);

    expect(BackgroundActions.start.mock.lastCall[1]).toMatchObject({
        taskTitle: 'Recording',
        taskDesc: 'North quarter',
        taskIcon: {name: 'ic_notification', type: 'drawable'},
        foregroundServiceType: ['location']
    });
});

test('a second start only updates the notification', async () => {
    await service.startService(NOTIFICATION);

    await service.startService({...NOTIFICATION, description: 'Home 80'});

    expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
    expect(BackgroundActions.updateNotification).toHaveBeenCalledWith({
        taskTitle: 'Recording',
        taskDesc: 'Home 80'
    });
});

test('starts again after a stop', async () => {
    await service.startService(NOTIFICATION);
    await service.stopService();

    await service.startService(NOTIFICATION);

    expect(BackgroundActions.start).toHaveBeenCalledTimes(2);
});

test('delays a stop until the service has entered the foreground', async () => {
    BackgroundActions.start.mockResolvedValue();
    service.startService(NOTIFICATION);
    const stopping = service.stopService();
    await jest.advanceTimersByTimeAsync(100);
    expect(BackgroundActions.stop).not.toHaveBeenCalled();

    const [runTask] = BackgroundActions.start.mock.lastCall;
    runTask();
    await stopping;

    expect(BackgroundActions.stop).toHaveBeenCalled();
});

test('rejects when Android refuses the service', async () => {
    BackgroundActions.start.mockRejectedValue(new Error('not allowed'));

    await expect(service.startService(NOTIFICATION)).rejects.toThrow(
        'not allowed'
    );
});

test('rejects when the service never runs its task', async () => {
    BackgroundActions.start.mockResolvedValue();

    const outcome = service.startService(NOTIFICATION).catch(error => error);
    await jest.runAllTimersAsync();

    expect((await outcome).message).toMatch('did not start');
});

test('starts nothing on iOS', async () => {
    setPlatform('ios');

    await createBackgroundService().startService(NOTIFICATION);

    expect(BackgroundActions.start).not.toHaveBeenCalled();
});
