import {
  mediaDevices,
  permissions,
  RTCPeerConnection,
  type MediaStream,
} from 'react-native-webrtc';

import { SECOND } from '@/domain/core/time';
import type { Softphone } from '@/services/device/softphone';

const LONGEST_GATHERING = 2 * SECOND;

/** The offer travels once, so it waits for the device's addresses to be written into it. */
async function makeOffer(peer: RTCPeerConnection, microphone: MediaStream): Promise<string> {
  const gathered = new Promise<void>((resolve) => {
    setTimeout(resolve, LONGEST_GATHERING);
    peer.addEventListener('icegatheringstatechange', () => {
      if (peer.iceGatheringState === 'complete') resolve();
    });
  });
  for (const track of microphone.getAudioTracks()) peer.addTrack(track, microphone);
  const offer = await peer.createOffer();
  await peer.setLocalDescription(offer);
  await gathered;
  return (peer.localDescription ?? offer).sdp;
}

export const softphone: Softphone = {
  async openLine(onDropped) {
    if (!(await permissions.request({ name: 'microphone' }))) return null;
    const microphone = await mediaDevices.getUserMedia({ audio: true });
    // No STUN or TURN server is needed, since the gateway answers from a public address.
    const peer = new RTCPeerConnection({ iceServers: [] });
    peer.addEventListener('connectionstatechange', () => {
      if (peer.connectionState === 'failed') onDropped();
    });

    function setMuted(isMuted: boolean) {
      for (const track of microphone.getAudioTracks()) track.enabled = !isMuted;
    }

    function close() {
      peer.close();
      microphone.release();
    }

    try {
      const offer = await makeOffer(peer, microphone);
      const connect = (sdp: string) => peer.setRemoteDescription({ type: 'answer', sdp });
      return { offer, connect, setMuted, close };
    } catch (error) {
      close();
      throw error;
    }
  },
};
