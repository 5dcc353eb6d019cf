interface AutomationEvent {
  value: number;
  timeSec: number;
  isRamp?: boolean;
}

/** An AudioParam. Its `value` changes only when audio renders. */
export function createGainParameter() {
  let events: AutomationEvent[] = [];

  function addEvent(event: AutomationEvent) {
    events = [...events, event].sort(
      (left, right) => left.timeSec - right.timeSec,
    );
  }

  const parameter = {
    value: 1,
    checkCurveExclusion: () => ({ status: "success" }),
    setValueAtTime: (value: number, timeSec: number) =>
      addEvent({ value, timeSec }),
    linearRampToValueAtTime: (value: number, timeSec: number) =>
      addEvent({ value, timeSec, isRamp: true }),
    cancelScheduledValues(timeSec: number) {
      events = events.filter((event) => event.timeSec < timeSec);
    },
    renderAt(timeSec: number) {
      const previous = events.findLast((event) => event.timeSec <= timeSec)!;
      const next = events.find((event) => event.timeSec > timeSec);
      parameter.value = previous.value;
      if (next?.isRamp) {
        const fraction =
          (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
        parameter.value += (next.value - previous.value) * fraction;
      }
    },
  };
  return parameter;
}
