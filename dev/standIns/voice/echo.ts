import { LOOPBACK } from '../../addresses';

/** A WebRTC peer with one audio line, which talks to nothing beyond this computer. */
export async function createLoopbackPeer({ isGateway }: { isGateway: boolean }) {
  // Slow to load, and most runs never need it.
  const { RTCPeerConnection } = await import('werift');
  const peer = new RTCPeerConnection({
    iceLite: isGateway,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [LOOPBACK],
    iceInterfaceAddresses: { udp4: LOOPBACK },
  });
  const { sender } = peer.addTransceiver('audio', { direction: 'sendrecv' });
  // Given no STUN server, werift would ask Google's.
  for (const { connection } of peer.iceTransports) connection.stunServer = undefined;
  return { peer, sender };
}

/** Answers a WebRTC offer, and sends whatever it hears straight back. */
export async function answerWithEcho(offer: string) {
  // The development app's softphone offers no audio.
  if (!offer.includes('m=audio')) return { answer: offer, close: async () => {} };

  const { peer, sender } = await createLoopbackPeer({ isGateway: true });
  peer.onTrack.subscribe((heard) => void sender.replaceTrack(heard));
  // A gateway only answers whoever reaches it, so it need not look the app's addresses up.
  const sdp = offer.replace(/^a=(candidate|end-of-candidates).*\r?\n/gm, '');
  await peer.setRemoteDescription({ type: 'offer', sdp });
  await peer.setLocalDescription(await peer.createAnswer());
  return { answer: peer.localDescription?.sdp, close: () => peer.close() };
}
