import { startAppCall } from '@/services/appCall';

/** A call whose request to the gateway is under way, until `refuse` fails it. */
async function startDialing() {
  const line = { offer: 'v=0', connect: vi.fn(), setMuted: vi.fn(), close: vi.fn() };
  let refuse: (error: Error) => void;
  const dial = vi.fn(() => new Promise<string>((_resolve, reject) => (refuse = reject)));
  const call = startAppCall(
    { openLine: async () => line },
    { dial, endAtGateway: vi.fn(), onMicrophoneRefused: vi.fn(), onDropped: vi.fn() },
  );
  await vi.waitFor(() => expect(dial).toHaveBeenCalled());
  return { call, refuse: () => refuse(new Error('No line is free')) };
}

describe('a call in the app that cannot be set up', () => {
  it('fails with the reason', async () => {
    const { call, refuse } = await startDialing();

    refuse();

    await expect(call.connecting).rejects.toThrow('No line is free');
  });

  it('reports nothing to a member who has already hung up', async () => {
    const { call, refuse } = await startDialing();

    void call.hangUp();
    refuse();

    await expect(call.connecting).resolves.toBeUndefined();
  });
});
