id: inner-critic
version: 1
revision: 1
title: "Critical inner voice"
area: mental
access: premium
icon: chatbubble-ellipses
minutes: 3
scoring: mean
lead: standout
purpose: "How you speak to yourself when things go wrong, what that voice is trying to do, and whether a kinder one answers."
audience: "Any adult."
instructions: "Think of recent times when you made a mistake or fell short, and answer for what went on in your head. Some statements are harsh. Take a break whenever you need one."
recallPeriod: "last few months"
prompt: "When I get something wrong…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Self-criticism and self-reassurance · Gilbert and others, 2004"
  measures: "Three ways of responding to your own setbacks (feeling inadequate, turning on yourself and reassuring yourself) and two purposes that criticism can serve (correcting and punishing)."
  origin: "We wrote these questions ourselves, following research on the forms and functions of self-criticism."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The inner voice gets harsher when your mood is low, so a hard month can colour the result."
    - "It cannot say where the voice came from, and it is not a diagnosis."
    - "It does not ask about self-injury. If you have urges to hurt yourself, please contact a doctor or a support line whatever your scores."
  sources:
    - citation: "Gilbert, Clarke, Hempel, Miles & Irons (2004). Criticizing and reassuring oneself: an exploration of forms, styles and reasons in female students. British Journal of Clinical Psychology, 43, 31–50."
      url: "https://doi.org/10.1348/014466504772812959"

scales:
  - key: inadequacy
    name: "Feeling not good enough"
    description: "How readily one mistake becomes a sense that you fall short as a person."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Mistakes stay life-sized"
        meaning: "A slip seldom makes you doubt your worth."
        motifs: [tree, boat]
        insight:
          title: "A wince, and then lunch"
          body: "You send the wrong file, groan, send the right one and carry on. The error remains a thing that happened, with no wider lesson about who you are. That leaves you free to try things you might be bad at."
        action:
          title: "Tell a story against yourself"
          body: "Mention one of your recent blunders, in your usual untroubled way, to someone who is hard on themselves. Skip the moral. Hearing a person they respect treat a mistake as ordinary can do more than any amount of reassurance."
          goal: { title: "Share a mistake lightly", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Some slips cut deep"
        meaning: "Certain mistakes leave you feeling that you don’t measure up."
        motifs: [reeds, heron]
        insight:
          title: "The critic has a specialist subject"
          body: "You might laugh off a burnt dinner and lose a night’s sleep over one clumsy email, or the other way round. Self-doubt tends to gather where you most want to be good. The sting tells you what you value, and rather less about how you are doing."
        action:
          title: "Report it like a camera"
          body: "After a slip that stings, describe only what a camera would have caught: ‘I lost my place for ten seconds.’ Leave out ‘always’, ‘typical’ and every adjective. Then decide whether the thing on film needs any action at all."
          goal: { title: "Describe a slip in plain facts", category: mind, perWeek: 3 }
      - id: high
        from: 3.75
        label: "Often feels not enough"
        meaning: "Mistakes often feel like proof that you fall short."
        motifs: [lantern, stepping-stones]
        insight:
          title: "The books are being kept unfairly"
          body: "Nine things go well and are filed under luck, or just doing your job. The tenth goes badly and is filed under who you really are. Anyone would come out looking poor with accounts like those. The feeling is real, but it rests on a very selective record."
        action:
          title: "Enter the missing evidence"
          body: "Each evening, note two things you handled adequately. They needn’t be impressive: a call returned, a child collected, a kind reply. When the voice says that those don’t count, put them down anyway, and read the whole list on Sunday."
          goal: { title: "Note two things I handled", category: mind, perWeek: 5 }
  - key: self-contempt
    name: "Turning on yourself"
    description: "How often criticism hardens into insults or dislike of yourself."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom cruel to yourself"
        meaning: "Even when you are disappointed, you rarely treat yourself with contempt."
        motifs: [tree, swans]
        insight:
          title: "There is a line you rarely cross"
          body: "You can be thoroughly annoyed with yourself and still remain, underneath, on speaking terms. The complaint is mostly about what you did. That basic respect is easy to miss, and it is a large part of why a bad day can end when you go to bed."
        action:
          title: "Stick up for someone"
          body: "When a friend calls themselves an idiot or worse, gently decline to go along with it. Try ‘That’s not how I see you’, followed by one specific reason. You will be lending them a standard of fairness that you already live by."
          goal: { title: "Remind a friend of their good points", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Harsh on bad days"
        meaning: "At times your inner voice moves from criticism to insult."
        motifs: [reeds, lantern]
        insight:
          title: "When it gets personal"
          body: "Now and then the voice stops discussing the mistake and starts on you, in words you would never use to anyone else. It often picks its moment: late at night, after a rejection, when you are already spent. That timing is a good reason to doubt it."
        action:
          title: "Put the insult in quotation marks"
          body: "When a cruel line turns up, repeat it with a preface: ‘I’m having the thought that I’m useless.’ There is no need to argue back. Then check whether you are tired, hungry or lonely, and see to that first."
          goal: { title: "Label a harsh thought as a thought", category: mind, perWeek: 3 }
      - id: high
        from: 3.25
        label: "A wounding inner voice"
        meaning: "You often meet your mistakes with contempt, and you deserve support with that."
        support: distress
        motifs: [cabin, lantern]
        insight:
          title: "Nobody should be spoken to like that"
          body: "Living with this voice is like sharing a room with someone who despises you. After enough repetition it can sound like simple honesty. Being familiar doesn’t make it true, and people who have heard it for years do learn, often with help, to believe it less."
        action:
          title: "Let another person hear it"
          body: "Tell a counsellor or doctor some of the actual words you use on yourself. If they come with an urge to hurt yourself, contact a support line straight away. In the meantime, when an attack begins, move to another room or towards company, and do something with your hands."
          goal: { title: "Step away when self-attack starts", category: mind, perWeek: 3 }
  - key: self-reassurance
    name: "Reassuring yourself"
    description: "How well you can comfort and encourage yourself after a setback."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Kind inner voice is faint"
        meaning: "You seldom find comforting words for yourself when you need them."
        motifs: [lantern, campfire]
        insight:
          title: "Nobody speaks for the defence"
          body: "When a friend has a bad day, you may know exactly what to say. When it is your own, the same words sound false or never arrive. That awkwardness is what any unpractised language feels like, and it says nothing about whether you deserve to hear them."
        action:
          title: "Borrow a voice you believe"
          body: "Bring to mind someone who has been good to you, or a character you would trust. After a setback, imagine what they would say, in their accent and their turn of phrase. If warmth feels too much, settle for fair: ‘That was hard, and you tried.’"
          goal: { title: "Imagine a kind person’s reply", category: mind, perWeek: 3 }
      - id: middle
        from: 2.5
        label: "Self-kindness arrives late"
        meaning: "You can reassure yourself, though not always when it hurts most."
        motifs: [stepping-stones, jetty]
        insight:
          title: "Perspective comes on the later train"
          body: "By the next morning you can usually see that it wasn’t so bad and that you did what you could. The trouble is the hours before that, when the critic has the place to itself. Your kinder voice already knows its lines and only needs an earlier cue."
        action:
          title: "Have a sentence ready"
          body: "Think of what you typically conclude a day after a setback, and boil it down to one line. Keep it on your phone. Next time, read it within the first five minutes, slowly, even if you can’t quite feel it yet."
          goal: { title: "Read my steadying sentence", category: mind, perWeek: 3 }
      - id: high
        from: 3.75
        label: "On your own side"
        meaning: "You can usually steady and encourage yourself after a setback."
        motifs: [campfire, wildflowers]
        insight:
          title: "Good company in a bad moment"
          body: "When things go wrong, something in you says ‘Come on, we’ll sort it out.’ Far from making you complacent, that tends to make honesty easier. You can afford to look squarely at a mistake, because you know you won’t be savaged for what you find."
        action:
          title: "Use the safety net"
          body: "Being able to comfort yourself means you can risk a little more. Attempt something with a fair chance of flopping: the harder recipe, the ambitious request, the class where you will be the beginner. Listen to how you talk yourself through it."
          goal: { title: "Try something I might fail at", category: growth, perWeek: 1 }
  - key: self-correction
    name: "Criticising to improve"
    description: "How far you rely on being stern with yourself to keep your standards up."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not driven by scolding"
        meaning: "You rarely use self-criticism as a way to do better."
        motifs: [boat, birds]
        insight:
          title: "You don’t trust the telling-off"
          body: "Whatever you feel after a mistake, you seldom believe that a stern lecture will improve you. That spares you a common trap. Lessons still need somewhere to land, though, and without any review the same small mishap can turn up month after month."
        action:
          title: "Hold a friendly debrief"
          body: "At the end of the week, over a drink you like, ask what worked and what you would do differently. Allow yourself just one change, and make it practical: a reminder, an earlier start, a spare key with a neighbour."
          goal: { title: "Review the week without blame", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Stern when stakes rise"
        meaning: "You sometimes use a sharp word to keep yourself on track."
        motifs: [cairn, path]
        insight:
          title: "The coach who comes for big matches"
          body: "On ordinary days you let yourself be. With a deadline near or people watching, the tone sharpens: concentrate, don’t mess this up. Some of that is useful instruction and some is only noise. The useful part always tells you what to do next."
        action:
          title: "Turn the scolding into a direction"
          body: "Catch a remark like ‘Don’t be so sloppy’ and translate it into something you could carry out, such as ‘Read it aloud before sending.’ If no translation exists, the remark had no advice in it and you can let it pass."
          goal: { title: "Swap a scolding for an instruction", category: mind, perWeek: 3 }
      - id: high
        from: 3.75
        label: "A strict inner coach"
        meaning: "You count on self-criticism to stop your standards from slipping."
        motifs: [lighthouse, windmill]
        insight:
          title: "The critic takes the credit"
          body: "You are tough on yourself and things get done, so it seems obvious that one causes the other. Easing off may feel reckless. Yet your skill and your care were there every time as well, and they have had few chances to show what they can do unsupervised."
        action:
          title: "Run a one-task trial"
          body: "Choose a routine job and coach yourself through it as you would a promising newcomer: clear, patient, quick to notice what is going right. Afterwards, compare the quality with your usual standard, and compare how tired you are too."
          goal: { title: "Coach myself kindly through a task", category: growth, perWeek: 2 }
  - key: self-punishment
    name: "Making yourself pay"
    description: "How far you feel that you must suffer or go without after a mistake."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Little urge for penance"
        meaning: "You seldom feel that a mistake has to be paid for with misery."
        motifs: [wildflowers, bridge]
        insight:
          title: "Sorry can be enough"
          body: "You can get something wrong in the afternoon and still let yourself have a nice evening. Going without would help nobody, and you seem to know it. That leaves more of your attention for the person affected and for whatever can be put right."
        action:
          title: "Release someone else"
          body: "Is anyone still tiptoeing around you over something you forgave long ago? People who punish themselves often need to hear that it is over. When someone apologises this week and you mean to let it go, tell them so in plain words."
          goal: { title: "Let someone off a small mistake", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Slow to let yourself off"
        meaning: "After some mistakes you hold back comfort or pleasure for a while."
        motifs: [jetty, stepping-stones]
        insight:
          title: "Small fines, quietly collected"
          body: "You might not call it punishment. You just work through lunch after an error, or feel that you shouldn’t really enjoy the party. It may happen most when someone else was affected. The odd thing is that none of what you give up ever reaches them."
        action:
          title: "Repair it and close the case"
          body: "Ask what would really help: an apology, a correction, a replacement. Do that one thing as soon as you can. Then go ahead with whatever you had planned for the evening, even if a little guilt tags along at first."
          goal: { title: "Put a mistake right, then move on", category: mind, perWeek: 1 }
      - id: high
        from: 3.25
        label: "Pays dearly for mistakes"
        meaning: "You often feel that you deserve to suffer for getting things wrong, and support could ease that."
        support: distress
        motifs: [cabin, bridge]
        insight:
          title: "A sentence with no end date"
          body: "Others may have forgiven you, or forgotten entirely, while you are still serving time. Feeling better can itself seem like getting away with something. This often happens to people who care deeply about doing right, and that care can survive perfectly well without the pain."
        action:
          title: "Keep the basics out of it"
          body: "Decide now that food, sleep, warmth and company are never things you have to earn. On a day you feel undeserving, give yourself one of them deliberately. A counsellor or doctor can help with this pattern, and if it ever involves hurting yourself, please ask for support today."
          goal: { title: "Give myself one basic comfort", category: body, perWeek: 4 }

items:
  - { scale: inadequacy, text: "I think that anyone else would have managed it better." }
  - { scale: self-reassurance, text: "I talk to myself the way a good friend would." }
  - { scale: self-correction, text: "I give myself a stern talking-to so that I will do better next time." }
  - { scale: self-contempt, text: "The voice in my head sneers at me." }
  - { scale: self-punishment, text: "I cancel or skip something nice because I haven’t earned it." }
  - { scale: self-reassurance, text: "I tell myself that one bad moment won’t undo everything else." }
  - { scale: inadequacy, text: "A list of my older mistakes starts playing too." }
  - { scale: self-correction, text: "I worry that going easy on myself would make me slack." }
  - { scale: self-punishment, text: "I feel I ought to stay miserable for a good while." }
  - { scale: self-contempt, text: "I say things to myself that would be cruel to say to anyone else." }
  - { scale: inadequacy, text: "It feels as though people have finally seen how little I can do." }
  - { scale: self-reassurance, text: "I can calm myself down enough to have another go." }
  - { scale: self-contempt, text: "I can hardly stand my own company." }
  - { scale: self-correction, text: "I use my annoyance with myself as fuel to work harder." }
  - { scale: self-punishment, text: "I push away comfort because accepting it would be letting myself off." }
  - { scale: inadequacy, text: "The things I did well that day stop counting." }
  - { scale: self-correction, text: "I pick my performance apart to keep myself sharp." }
  - { scale: self-contempt, text: "I feel that I am rotten all the way through." }
  - { scale: self-punishment, text: "I replay the worst moment on purpose, because I deserve to feel it." }
  - { scale: self-reassurance, text: "I give myself credit for having tried." }
