export const templates = {
  title: 'Templates',
  overline: 'Fitted to {{minutes}}',
  introduction: 'Pick a shape for your lesson. You can change every segment afterwards.',
  use: 'Use this template',
  teacherNotes: 'Teacher notes',
  materials: 'Materials: {{materials}}',
  appendHint_one: 'These go after the segment already in your plan.',
  appendHint_other: 'These go after the {{count}} segments already in your plan.',
  planFull:
    "A lesson can have up to {{max}} segments, so these won't fit. Delete some from your plan first.",
  saveFailed: "Couldn't add the template. Nothing has changed, so you can try again.",
  lessons: {
    gradualRelease: {
      name: 'Gradual release',
      description: 'I do, we do, you do. For teaching a new skill or method.',
    },
    inquiry: {
      name: '5E inquiry',
      description: 'Students investigate first, then build the explanation.',
    },
    workshop: {
      name: 'Workshop',
      description: 'A short input, then a long stretch to write, make or solve.',
    },
    stations: {
      name: 'Stations',
      description: 'Small groups rotate through three tasks, one of them with you.',
    },
    seminar: {
      name: 'Seminar',
      description: 'A student-led discussion of one text, source or big question.',
    },
    retrievalReview: {
      name: 'Retrieval review',
      description: 'Recall from memory, find the gaps and close them.',
    },
  },
  /** `materials` has one material a line. */
  segments: {
    warmUp: {
      title: 'Warm up',
      activity:
        'What do you already know that could help today? Note two things, then compare with a partner.',
      materials: '',
      teacherNotes:
        'Share the goal in plain words. Listen for gaps that you need to close before you model.',
    },
    modelling: {
      title: 'I do: watch an example',
      activity:
        'Watch and listen as I work through an example. Note each step, and why it matters.',
      materials: 'Worked example',
      teacherNotes:
        'Think aloud, including one mistake and how you spot it. Show each step as well as saying it, and leave the example in view.',
    },
    jointPractice: {
      title: 'We do: try it together',
      activity:
        'Try the next one with me, a step at a time. Be ready to show your answer and say why.',
      materials: 'Mini whiteboards',
      teacherNotes:
        'Get an answer from everyone at each step. Give fewer prompts each time, and move on when most are right.',
    },
    soloPractice: {
      title: 'You do: on your own',
      activity:
        'Choose where to start and work on your own. Stuck? Check the example first, then ask.',
      materials: 'Practice tasks at three levels',
      teacherNotes: 'Gather anyone who was unsure for one more example, then circulate.',
    },
    exitTicket: {
      title: 'Exit ticket',
      activity: 'Answer the last question without your notes. Mark how sure you are, from 1 to 3.',
      materials: 'Exit tickets',
      teacherNotes:
        'Sort the answers into got it, nearly and not yet. Start the next lesson from what you find.',
    },
    engage: {
      title: 'Engage',
      activity: 'Look closely. What do you notice? What do you wonder? Make a prediction.',
      materials: 'A puzzling object, image or question',
      teacherNotes: 'Collect predictions without judging them. Keep them in view for the end.',
    },
    explore: {
      title: 'Explore',
      activity:
        'Test your ideas with your group. Record what you find in words, drawings or numbers.',
      materials: 'Sources or equipment for each group\nRecording sheet',
      teacherNotes:
        'Give everyone a role. Ask “What makes you think that?” and hold back the answer for now.',
    },
    explain: {
      title: 'Explain',
      activity:
        'Share what you found and your evidence. Add the key words to your explanation as we meet them.',
      materials: 'Key words with pictures',
      teacherNotes:
        "Start from the groups' findings, then give the idea its proper name. Address misconceptions directly.",
    },
    elaborate: {
      title: 'Elaborate',
      activity: 'Use the idea in a new situation. What stays the same, and what changes?',
      materials: 'A new problem or case',
      teacherNotes:
        'Choose a case that looks different but rests on the same idea. Offer a hint and a stretch question.',
    },
    evaluate: {
      title: 'Evaluate',
      activity: 'Go back to your prediction. Write, draw or say what you think now, and why.',
      materials: '',
      teacherNotes:
        'Look for the key idea backed by evidence, rather than a retelling of the activity.',
    },
    miniLesson: {
      title: 'Mini-lesson',
      activity:
        'Look at the example with me. Find one thing it does well that you could try today.',
      materials: 'A strong example\nSuccess criteria',
      teacherNotes: 'Teach one point only. Name it, show it, and have everyone try it briefly.',
    },
    goalSetting: {
      title: 'Set your goal',
      activity:
        'Finish this sentence: “By the end of today I will…” What will you do if you get stuck?',
      materials: '',
      teacherNotes: 'Scan the goals and choose who to talk to first.',
    },
    workTime: {
      title: 'Work time',
      activity:
        'Work towards your goal. Choose the tools and the space that help you do your best.',
      materials: 'Work in progress',
      teacherNotes:
        'Confer with a few students: ask what they are trying, name a strength and agree one next step.',
    },
    peerFeedback: {
      title: 'Partner feedback',
      activity: 'Swap work. Use the success criteria to name one strength and one next step.',
      materials: 'Success criteria',
      teacherNotes: 'Model a comment that is kind, specific and useful. Call the swap at halfway.',
    },
    workshopShare: {
      title: 'Share and reflect',
      activity:
        'Did you reach your goal? Share one change you made, and note where you will start next time.',
      materials: '',
      teacherNotes:
        "Show one or two pieces that use today's teaching point, with their owners' permission.",
    },
    briefing: {
      title: 'How it works',
      activity:
        'Find your group and your first station. Check that you know what to do at each one.',
      materials: 'Group list\nInstruction card for each station',
      teacherNotes:
        'Set up three stations that work in any order: one with you, one collaborative and one independent.',
    },
    firstRotation: {
      title: 'First station',
      activity:
        'Read the card together, share out the jobs and begin. Record what you find as you go.',
      materials: 'Station tasks\nRecording sheet',
      teacherNotes: 'Check that the other groups have started before you settle at your station.',
    },
    secondRotation: {
      title: 'Second station',
      activity:
        'Tidy up and move to the next station. Swap jobs so that everyone tries something new.',
      materials: '',
      teacherNotes:
        'Start your group with a quick question, and pitch the task from their answers.',
    },
    thirdRotation: {
      title: 'Third station',
      activity: 'Tidy up and move to your last station. Look for a link with the other two.',
      materials: '',
      teacherNotes: 'Note any mistake that all three groups made, to pick up at the end.',
    },
    stationDebrief: {
      title: 'Pull it together',
      activity:
        'On your own: what big idea links all three stations? Give an example from one of them.',
      materials: '',
      teacherNotes:
        'Get an answer from each student. A finished group sheet does not show who has learned it.',
    },
    openingQuestion: {
      title: 'The big question',
      activity:
        'Read the question. What is your first answer, and why? It is fine to change your mind later.',
      materials: 'An open question',
      teacherNotes: 'Choose a question that has more than one defensible answer.',
    },
    evidenceGathering: {
      title: 'Gather evidence',
      activity:
        'Go through the source. Mark two pieces of evidence and write one question to ask the group.',
      materials: 'Text or source',
      teacherNotes: 'Offer the source in more than one form, and explain the hardest words first.',
    },
    pairRehearsal: {
      title: 'Rehearse in pairs',
      activity: 'Try out your best point on a partner. Help each other make it clearer.',
      materials: 'Sentence starters',
      teacherNotes:
        'Rehearsal lowers the risk of speaking. Agree the ground rules before you open the discussion.',
    },
    groupDiscussion: {
      title: 'Seminar',
      activity:
        'Build on, question or challenge an idea, using evidence. Speak or pass a note, and invite someone else in.',
      materials: '',
      teacherNotes:
        'Say little and track who contributes. Pause at halfway so that quieter students can go first.',
    },
    seminarReflection: {
      title: 'Think again',
      activity: 'Answer the big question again. Whose idea changed or strengthened your thinking?',
      materials: '',
      teacherNotes: 'Compare first and final answers, looking for better use of evidence.',
    },
    freeRecall: {
      title: 'Brain dump',
      activity: 'Notes closed. Write or draw everything you can remember about the topic.',
      materials: 'Blank paper',
      teacherNotes:
        'Say that struggling to remember is what makes it stick. Offer a few cue words to anyone who is stuck.',
    },
    recallComparison: {
      title: 'Compare and add',
      activity:
        'Compare with a partner. Add what you missed in another colour, and link the ideas that go together.',
      materials: 'Coloured pens',
      teacherNotes: 'Listen for what nobody remembered.',
    },
    practiceQuiz: {
      title: 'Low-stakes quiz',
      activity:
        'Answer on your own, from memory. Star any you are unsure of. This is practice, so the score is just for you.',
      materials: 'Quiz questions',
      teacherNotes:
        'Mix recent and older material. Show the answers straight away for self-marking.',
    },
    reteaching: {
      title: 'Fix the gaps',
      activity:
        'Check your answers. For each one you missed, note what went wrong and what is right.',
      materials: 'Quiz answers',
      teacherNotes: 'Reteach the two most-missed questions in a different way from the first time.',
    },
    secondAttempt: {
      title: 'Try again',
      activity:
        'Pick new questions on the parts you found hardest. Try each from memory before you check.',
      materials: 'Follow-up questions by topic',
      teacherNotes:
        'Steer students towards their gaps, since most will pick what they already know.',
    },
    revisionPlan: {
      title: 'Plan your next review',
      activity: 'Write down one thing to practise, and when you will test yourself on it.',
      materials: '',
      teacherNotes: "Bring today's hardest questions back in about a week.",
    },
  },
} as const;
