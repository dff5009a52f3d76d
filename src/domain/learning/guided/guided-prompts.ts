import { convertSpeed, formatSpeed, SPEED_UNIT_LABELS } from '../../format/speed-unit';
import type { SpeedUnit } from '../../settings/settings';
import { createPrompt, type Prompt } from '../prompt';
import type { GuidedNotice, GuidedStep } from './guided-state';
import { MIN_HOLD_SPEED_KMH, SPEED_TOLERANCE_KMH } from './hold';

export function describeStep(step: GuidedStep): Prompt {
  switch (step.kind) {
    case 'idle':
      return createPrompt('Stop the car', 'Let the engine idle.');
    case 'shift-up':
      return {
        title: 'Shift up',
        detail: `Select gear ${step.gear} and hold your speed.`,
        speech: `Shift up to gear ${step.gear}.`,
      };
    case 'hold': {
      const title = `Drive in gear ${step.gear}, hold steady`;
      return { title, detail: 'A tone tells you when it’s done.', speech: `${title}.` };
    }
    case 'summary':
      return createPrompt('Learning drive finished', 'Check the results once you have stopped.');
  }
}

export function describeNotice(notice: GuidedNotice, speedUnit: SpeedUnit): Prompt {
  switch (notice.kind) {
    case 'engine-off':
      return createPrompt('The engine is off', 'Start it, and switch off stop-start.');
    case 'too-slow': {
      const minSpeed = Math.ceil(convertSpeed(MIN_HOLD_SPEED_KMH, speedUnit));
      const detail = `Drive at ${minSpeed} ${SPEED_UNIT_LABELS[speedUnit]} or more.`;
      return { title: 'Too slow to measure', detail, speech: 'Drive a little faster.' };
    }
    case 'coasting':
      return createPrompt('Revs too close to idle', 'Clutch up, and drive a little faster.');
    case 'speed-varied':
      return {
        title: 'Restarted: speed changed',
        detail: `Stay within ${formatSpeed(SPEED_TOLERANCE_KMH, speedUnit)}.`,
        speech: 'Speed changed. Starting again.',
      };
    case 'rpm-varied':
      return {
        title: 'Restarted: revs changed',
        detail: 'Keep the accelerator still.',
        speech: 'Revs changed. Starting again.',
      };
    case 'scattered':
      return createPrompt('Readings too uneven', 'Hold again, a little faster.');
    case 'out-of-order': {
      const direction = notice.conflictingGear < notice.gear ? 'lower' : 'higher';
      return createPrompt(
        `That was gear ${notice.conflictingGear} or ${direction}`,
        `Select gear ${notice.gear} and redo the hold.`,
      );
    }
  }
}
