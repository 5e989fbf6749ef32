import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { backupStorage } from './backupStorage';

jest.mock('expo', () => ({ requireNativeModule: () => ({ getNameAsync: async () => 'Photos' }) }));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

test('a picked directory has the name that its provider gives', async () => {
    expect(await backupStorage.pickDestination()).toEqual({ uri: expect.stringContaining('picked'), name: 'Photos' });
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'a picker that rejects with %s gives null',
    async (code) => {
        jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce({ code });
        expect(await backupStorage.pickSource()).toBeNull();
    },
);

test('a failed transfer lets the screen sleep again', async () => {
    await expect(backupStorage.runTransfer(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');
    expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});
