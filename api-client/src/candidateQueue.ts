export interface CandidateQueue<Candidate> {
  /** Delivers the candidate, or holds it until `flush` has been called. */
  add: (candidate: Candidate) => void;
  /** Delivers the held candidates in order. Later candidates are delivered at once. */
  flush: () => void;
}

/** A peer connection rejects ICE candidates until its remote description is set. */
export function createCandidateQueue<Candidate>(
  deliverCandidate: (candidate: Candidate) => void,
): CandidateQueue<Candidate> {
  const pendingCandidates: Candidate[] = [];
  let isFlushed = false;
  return {
    add: (candidate) => {
      if (isFlushed) deliverCandidate(candidate);
      else pendingCandidates.push(candidate);
    },
    flush: () => {
      isFlushed = true;
      for (const candidate of pendingCandidates.splice(0)) deliverCandidate(candidate);
    },
  };
}
