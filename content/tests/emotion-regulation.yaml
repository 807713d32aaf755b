id: emotion-regulation
version: 1
revision: 1
title: "Emotion regulation"
area: personality
access: premium
icon: water
minutes: 6
scoring: mean
lead: standout
purpose: "What you do with a difficult feeling: the thoughts that ease it, the ones that feed it, and where you get stuck."
audience: "Any adult."
instructions: "Think of recent times when you were hurt, angry, anxious or disappointed. Answer for what usually happens, whether or not you think it is the right way to cope."
recallPeriod: "last few months"
prompt: "When something upsets me…"
answers:
  scale: likert5
  labels: ["Almost never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Emotion regulation · Garnefski; Gratz & Roemer; Gross & John"
  measures: "Five ways of thinking that tend to ease an upset, four that tend to prolong it, six difficulties in handling feelings, and how much you hide them."
  origin: "We wrote these questions ourselves, drawing on three lines of research: thinking strategies after bad events, difficulties in regulating emotion, and the hiding of emotional expression."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "No strategy is good or bad everywhere. Planning suits what can be changed, acceptance suits what cannot, and customs about showing feelings differ."
    - "Each of the sixteen scales has only three questions. The three broad scores rest on more, and are likely to be steadier."
    - "A painful period of life can raise the difficulty scores. They are no diagnosis."
    - "Some of this ground is also covered by Thinking traps and by Stress and coping."
  sources:
    - citation: "Garnefski, Kraaij & Spinhoven (2001). Negative life events, cognitive emotion regulation and emotional problems. Personality and Individual Differences, 30, 1311–1327."
      url: "https://doi.org/10.1016/S0191-8869(00)00113-6"
    - citation: "Gratz & Roemer (2004). Multidimensional assessment of emotion regulation and dysregulation. Journal of Psychopathology and Behavioral Assessment, 26, 41–54."
      url: "https://doi.org/10.1023/B:JOBA.0000007455.08539.94"
    - citation: "Gross & John (2003). Individual differences in two emotion regulation processes. Journal of Personality and Social Psychology, 85, 348–362."
      url: "https://doi.org/10.1037/0022-3514.85.2.348"

scales:
  - key: easing
    name: "Thoughts that ease"
    description: "How much you use five ways of thinking that tend to help an upset pass."
    direction: higher-better
    parts: [acceptance, perspective, reappraisal, refocusing, planning]
    bands:
      - id: low
        from: 1
        label: "Few ways to ease an upset"
        meaning: "You mostly wait for bad feelings to wear off by themselves."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Sitting it out in the rain"
          body: "A bad morning tends to last until something else happens to end it. Perhaps nobody ever showed you what people do inside their heads to recover, since it cannot be seen. These are ordinary skills, closer to cooking than to character, and they can be picked up at any age."
        action:
          title: "Start with your nearest skill"
          body: "Of the five ways of easing an upset, see which you scored highest on, and practise only that. Use it on small annoyances, like a queue or a lost glove, where there is little at stake and plenty of opportunity."
          goal: { title: "Ease myself through a small annoyance", category: mind, perWeek: 4 }
      - id: middle
        from: 2.7
        label: "Some trusted ways to settle"
        meaning: "You have ways of helping yourself that work for some upsets and not for others."
        motifs: [reeds, path]
        insight:
          title: "Your favourite tool, on every job"
          body: "Most people lean on one or two methods. A planner does well until something arrives that cannot be fixed, and an accepter until something arrives that should be. The upsets that linger with you may simply be the ones that your usual approach does not fit."
        action:
          title: "Sort it before you soothe it"
          body: "Ask one question of the next thing that upsets you: can I change this? If so, work out a first step. If you cannot, turn to making room for the feeling or giving your mind a rest from it."
          goal: { title: "Ask if an upset is one I can fix", category: mind, perWeek: 3 }
      - id: high
        from: 3.7
        label: "Many ways to settle"
        meaning: "You draw on a range of helpful thoughts when something goes wrong."
        motifs: [tree, boat]
        insight:
          title: "Already recovering on the way home"
          body: "Bad news lands, and before long some part of you is finding the next step, the other angle or a reason to put the radio on. You get hurt like anyone else and spend less time stranded. Others may underestimate what things cost you."
        action:
          title: "Let it land first"
          body: "Before you start making it better, give a disappointment two full minutes of being just that. Ask what it shows you care about. Skilled copers can tidy a feeling away before they have read its message."
          goal: { title: "Feel a let-down before I fix it", category: mind, perWeek: 2 }

  - key: acceptance
    name: "Accepting what happened"
    description: "How readily you stop fighting facts that cannot be changed."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Argues with what happened"
        meaning: "You find it hard to stop protesting at things that are already so."
        motifs: [reeds, lantern]
        insight:
          title: "‘But it shouldn’t have’"
          body: "The flight is cancelled, and an hour later you are still explaining why it ought not to be. You are often quite right. Accepting can feel like agreeing that it was fine, when all it means is starting from where you are now."
        action:
          title: "Lodge the objection, once"
          body: "Give the protest its due. Say aloud, in full, how things ought to have gone and why you were right to expect it. Then ask what is still possible with the rest of today, and start on that. When the objection returns, remind it that it is on the record."
          goal: { title: "Voice a protest once, then move on", category: mind, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Comes round to the facts"
        meaning: "You accept most things after a period of protest."
        motifs: [stepping-stones, jetty]
        insight:
          title: "Peace, with relapses"
          body: "You think that you have made your peace with something, and then a reminder has you objecting all over again in the supermarket. Bad luck is usually easier for you than unfairness. Acceptance tends to come in coats, like paint, and needing another does not mean that the first failed."
        action:
          title: "Name what you lost"
          body: "When an old protest starts up, look underneath it for the thing you had been hoping for, and let yourself be plainly sad about that for a moment. Sadness often moves along where indignation goes round."
          goal: { title: "Name the hope behind a frustration", category: mind, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Makes peace with facts"
        meaning: "You soon stop struggling against what cannot be undone."
        motifs: [jetty, tree]
        insight:
          title: "The vase is broken, so where is the brush?"
          body: "You waste little on wishing that the last five minutes had gone differently. It makes you restful to be with when plans collapse. The thing to watch is accepting too much, since some situations that feel like weather are really arrangements, and could be changed."
        action:
          title: "Wait for the others to catch up"
          body: "When a shared plan falls through, you may be on to the next one while a companion is still taking it in. Give them five minutes of grumbling before you say ‘Never mind.’ Listen, too, since their protest sometimes holds a remedy that you passed over."
          goal: { title: "Let someone else be disappointed first", category: social, perWeek: 1 }

  - key: perspective
    name: "Stepping back"
    description: "How readily you see an upset against the larger background of your life."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Sees upsets from close up"
        meaning: "While something hurts, it is hard for you to see anything beyond it."
        motifs: [balloon, lantern]
        insight:
          title: "A thumb can cover the moon"
          body: "Held close enough, one bad conversation blocks out your friends, your plans and everything that went well this year. You know they exist, but cannot feel them. Being told that others have it worse only adds guilt, and is not what perspective means."
        action:
          title: "Draw the rest of the page"
          body: "Put the upset in a small circle in the middle of a sheet of paper. Around it, add whatever it has not touched: a friend, a skill, next month’s plan, the cat. You need not feel grateful for any of them. Just let your eye see how much page there is."
          goal: { title: "List what an upset has not touched", category: mind, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Finds the long view later"
        meaning: "A sense of proportion returns to you with time or with someone’s help."
        motifs: [path, birds]
        insight:
          title: "Wise about everyone else’s troubles"
          body: "If a friend brought you this problem, you would see at once that it will blow over. For your own, you need a night’s sleep or somebody to say so. The ability is all there; it just works better from a few feet away."
        action:
          title: "Advise yourself by name"
          body: "Describe the situation silently as though it were happening to someone else, using your own name: what are they upset about, and what would you tell them? It feels a little silly, and it supplies the missing distance."
          goal: { title: "Talk to myself as I would to a friend", category: mind, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Quick to see the long view"
        meaning: "You readily place a setback within the bigger picture."
        motifs: [balloon, lighthouse]
        insight:
          title: "Already hearing it as an anecdote"
          body: "Even while the tent is blowing away, part of you knows that this will be funny by autumn. Few things get to be the end of the world. Just be careful that ‘it could be worse’ does not become a reason why nothing of yours is ever allowed to matter."
        action:
          title: "Use ‘and’ to keep both"
          body: "When you catch yourself shrinking a hurt, say both halves: ‘This won’t matter in a year, and it stings today.’ Then do one small, kind thing for the person who has to get through today."
          goal: { title: "Be kind to myself over a small hurt", category: mind, perWeek: 1 }

  - key: reappraisal
    name: "Finding another meaning"
    description: "How readily you look for a different, more useful way to read what happened. Researchers call this reappraisal."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Seldom reframes a setback"
        meaning: "The way an event first strikes you tends to be the way it stays."
        motifs: [heron, stepping-stones]
        insight:
          title: "The first draft gets published"
          body: "Within a minute of bad news you know what it means, and a week later you are telling it in the same words. You are not one to talk yourself into things. Still, that account was written in a hurry by someone who was upset, and other versions may be every bit as true."
        action:
          title: "Ask what else is true"
          body: "Leave your view of the setback as it is, and add one more accurate sentence beside it. ‘I didn’t get the job, and I now know what they ask.’ If you do not believe the addition, find a smaller one."
          goal: { title: "Find what else is true of a setback", category: mind, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Reframes in hindsight"
        meaning: "You find meaning in setbacks, mostly once the feeling has cooled."
        motifs: [path, wildflowers]
        insight:
          title: "‘Looking back, it did me a favour’"
          body: "You can say that about several things that felt dreadful at the time. In the thick of a new one, no such thought is available. That is quite usual, as rethinking is hardest at the peak of a feeling and easier just before or after."
        action:
          title: "Choose the frame beforehand"
          body: "Ahead of something you expect to find hard, decide what else it could be for. A tense meeting might be practice at speaking slowly, and a long wait might be a chapter of your book. Go in with that purpose."
          goal: { title: "Give a hard task a second purpose", category: mind, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Readily finds another angle"
        meaning: "You often change how you feel by changing how you see things."
        motifs: [wildflowers, birds]
        insight:
          title: "A wrong turning becomes the scenic route"
          body: "You turn an event over until you find a side that you can use, and the feeling really does shift. It serves you especially well with things beyond your control. With a bad job or an unkind friend, the same talent can keep you there longer than is good for you."
        action:
          title: "Count the repeat lessons"
          body: "Look back over the week for anything that you have had to reframe yet again. If the same person or situation keeps providing opportunities for growth, consider one change that would make it provide fewer."
          goal: { title: "Spot what I keep having to reframe", category: growth, perWeek: 1 }

  - key: refocusing
    name: "Taking a mental break"
    description: "How readily you turn your attention to something pleasant for a while."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "No time off from an upset"
        meaning: "You seldom give your mind a rest while something is wrong."
        motifs: [jetty, wildflowers]
        insight:
          title: "It comes to the cinema with you"
          body: "Enjoying yourself while a problem is unsolved can seem impossible, or even irresponsible, so you stay on duty. But a mind that has had an hour off often returns with more to offer, and the problem can be relied on to wait."
        action:
          title: "Visit somebody else’s day"
          body: "Ring or sit with a talkative person, and tell them that you would like to hear about anything except your problem. Their allotment or their office feud will do nicely. It is much easier to follow another voice out of your head than to find the way alone."
          goal: { title: "Take a short break from an upset", category: mind, perWeek: 3 }
      - id: middle
        from: 2.3
        label: "Can be coaxed into a break"
        meaning: "Pleasant things can lift you out of an upset, when they happen to come along."
        motifs: [birds, reeds]
        insight:
          title: "You did not want to go, and it helped"
          body: "Someone drags you out, and halfway through you realise that you have not thought about it for an hour. Breaks work for you. The weak link is starting one, since a low mood is very persuasive about how nothing would be any fun."
        action:
          title: "Write the menu on a good day"
          body: "List three things that have reliably lifted you, each needing under five minutes to begin. When you are next upset, take the top one without consulting your mood about it, and judge only afterwards."
          goal: { title: "Use my list of mood lifters", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Knows how to switch off"
        meaning: "You can set a trouble aside and enjoy something else."
        motifs: [boat, wildflowers]
        insight:
          title: "A good dinner in a bad week"
          body: "You can put a worry on the shelf and really taste your food. In long difficulties, such as an illness or a wait for news, that is how people last. It only turns into avoiding when the thing on the shelf needed an answer by Friday."
        action:
          title: "Book the return trip"
          body: "As you turn away from something upsetting, name the time when you will look at it again. Keep the appointment, even if all that you find is that it no longer needs anything from you."
          goal: { title: "Come back to something I set aside", category: growth, perWeek: 1 }

  - key: planning
    name: "Working out a next step"
    description: "How readily you turn an upset into thinking about what to do."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Upsets stall your planning"
        meaning: "When you feel bad, practical next steps are slow to come to mind."
        motifs: [stepping-stones, cabin]
        insight:
          title: "The envelope stays on the side"
          body: "Thinking about what to do means thinking about the thing, so both get put off. It then sits at the edge of every day, giving off a low dread. Quite often the eventual fix takes ten minutes, after three weeks of feeling terrible."
        action:
          title: "Find the two-minute opening"
          body: "Forget solving it. Identify only the first physical move, such as finding the phone number or opening the letter, and do that with a cup of tea or a friend at hand. Stopping there is allowed."
          goal: { title: "Take a two-minute first step", category: growth, perWeek: 3 }
      - id: middle
        from: 2.9
        label: "Plans once the dust settles"
        meaning: "You get to practical thinking after a while, though plans can stay vague."
        motifs: [cairn, path]
        insight:
          title: "‘I must do something about that’"
          body: "The resolution brings enough relief that the something may never get specified. Then the feeling fades, taking the urgency with it, until the same situation upsets you again next month. Your ideas are generally sound, and what they lack is a date."
        action:
          title: "Pin it to a day and a place"
          body: "While an upset is still warm, turn your intention into one line with a when and a where: ‘Thursday, after lunch, I’ll ask about the rota.’ Put it straight into your calendar."
          goal: { title: "Give an intention a day and a time", category: growth, perWeek: 2 }
      - id: high
        from: 4
        label: "Turns upsets into plans"
        meaning: "Deciding what to do is one of your main ways of feeling better."
        motifs: [windmill, path]
        insight:
          title: "A list before the tears are dry"
          body: "As soon as there are steps, you can breathe. A good many of your problems really do get solved this way. The hard ones for you are losses and waits, where there is nothing to arrange and you may find yourself reorganising a cupboard at midnight."
        action:
          title: "Practise having no plan"
          body: "With something that cannot be fixed, sit for five minutes, alone or in company, and let it be unfixed. Each time your mind offers a task, thank it and return to how you feel."
          goal: { title: "Five minutes without fixing anything", category: mind, perWeek: 2 }

  - key: feeding
    name: "Thoughts that feed an upset"
    description: "How much you fall into four ways of thinking that tend to keep a bad feeling going."
    direction: higher-worse
    parts: [rumination, catastrophising, self-blame, other-blame]
    bands:
      - id: low
        from: 1
        label: "Lets upsets burn out"
        meaning: "You seldom add fuel to a bad feeling by brooding or blaming."
        motifs: [jetty, birds]
        insight:
          title: "You forget that you were annoyed"
          body: "Someone asks whether you are still upset about yesterday and you need a moment to think what they mean. Left unfed, most feelings are fairly short-lived, and you tend to leave them unfed. People who take longer are not necessarily choosing to."
        action:
          title: "Keep the lesson before it fades"
          body: "Because upsets leave you so cleanly, what they could teach may go too. At the end of the week, recall one and ask whether there is anything that you would do differently. One sentence is plenty."
          goal: { title: "Take one lesson from the week", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Some upsets linger"
        meaning: "Most bad feelings pass, while some get kept alive by the way you think about them."
        motifs: [campfire, reeds]
        insight:
          title: "Nearly over it, and then you remember"
          body: "The feeling has almost gone when you go back for one more look at the message, and up it flares. It is usually a particular kind of hurt that gets this treatment, such as being overlooked or looking foolish. Other troubles, even larger ones, pass straight through."
        action:
          title: "Stop revisiting the scene"
          body: "Work out how you top up a bad feeling: rereading, checking someone’s profile, telling the story to a fourth person. Go without that one thing for a day, and see how long the feeling lasts by itself."
          goal: { title: "Skip one revisit of an upset", category: mind, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Upsets echo for a long time"
        meaning: "Replaying, blaming or fearing the worst often makes your bad feelings last."
        motifs: [cabin, lantern]
        insight:
          title: "Five minutes of event, three days of aftermath"
          body: "What happened was brief, and then come the replays, the inquiry into fault and the forecasts. Your mind is trying hard to protect you from a repeat. It is exhausting work, and it is a habit more than a nature, so it can be changed."
        action:
          title: "Change the room, change the channel"
          body: "When you notice the loop, stand up and go somewhere else, preferably outdoors, and name what you can see and hear for a few minutes. If the loops regularly take your sleep or your days, a talking therapy can help, and your doctor is a place to start."
          goal: { title: "Move when my thoughts start looping", category: body, perWeek: 5 }

  - key: rumination
    name: "Replaying"
    description: "How much you go over and over what upset you. Researchers call this rumination."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom replays an upset"
        meaning: "You think an upsetting thing through once or twice and leave it."
        motifs: [boat, birds]
        insight:
          title: "One showing only"
          body: "An awkward exchange does not get a late-night repeat in your head. When you go to bed, the day is more or less over. It can come as a surprise to learn that the other person has been going through it line by line ever since."
        action:
          title: "Check whether it is over for them"
          body: "A day after some friction that you have already shrugged off, send the other person a friendly word. It costs you nothing, and may release them from an evening of wondering where they stand."
          goal: { title: "Send a friendly word after friction", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Replays in quiet moments"
        meaning: "Unfinished upsets come back to you when there is nothing else to occupy you."
        motifs: [heron, jetty]
        insight:
          title: "Winning the argument in the shower"
          body: "While you are busy it leaves you alone. Then comes the washing-up or the commute, and there you are, delivering the perfect reply. The first run-through or two may teach you something. After that, the script seldom changes."
        action:
          title: "Apply the anything-new test"
          body: "When you find yourself going over it, carry on for two minutes and then ask whether you have understood or decided anything fresh. If you have, continue. Otherwise put on something with words in it and let that take over."
          goal: { title: "Ask if a replay is adding anything", category: mind, perWeek: 3 }
      - id: high
        from: 3.9
        label: "Upsets play on a loop"
        meaning: "You often relive upsetting moments long after they are over."
        motifs: [lantern, stepping-stones]
        insight:
          title: "It feels like getting to the bottom of it"
          body: "Why did they say that, and why are you like this? The answer always seems to be one more lap away. But each replay brings the feeling back fresh, so that something from last month can hurt as though it had happened at lunch."
        action:
          title: "Trade why for how"
          body: "Questions that begin with why tend to have no floor. Replace one with something concrete: how exactly did it start, and how could I handle the first minute next time? Stop when you have a single practical answer."
          goal: { title: "Turn a why into a how", category: mind, perWeek: 4 }

  - key: catastrophising
    name: "Fearing the worst"
    description: "How far an upset grows in your mind into something ruinous. Also called catastrophising."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Upsets stay life-sized"
        meaning: "A bad event seldom turns into a disaster in your imagination."
        motifs: [tree, lighthouse]
        insight:
          title: "You deal with the news you have"
          body: "A worrying letter means one worrying letter, and you wait for the next fact before reacting to it. In a real emergency that leaves you with a clear head. People probably look at your face to find out how bad things are."
        action:
          title: "Lend out your clear head"
          body: "If someone you know is dreading a letter, a result or a phone call, offer to be there when they face it. Help them to sort what it actually says from what it might lead to. Your not being frightened may do more than any reassurance."
          goal: { title: "Keep an anxious person company", category: social, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Glimpses the worst case"
        meaning: "Your mind visits the worst outcome and can usually be talked back."
        motifs: [lighthouse, reeds]
        insight:
          title: "A quick trip to the end of the world"
          body: "One odd remark from your manager, and within a minute you have lost the job and are wondering who would take the cat. Then you come back, a bit shaken. The trips tend to be longer at night, and on the subjects where you have been badly surprised before."
        action:
          title: "Worst, best, most likely"
          body: "Having pictured the disaster, picture an equally far-fetched triumph, in the same detail. Then describe the boring outcome in between. Make your plans for that one, as it is the one that generally turns up."
          goal: { title: "Picture the most likely outcome", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Setbacks can feel final"
        meaning: "When something goes wrong, it often seems unbearable and beyond repair."
        motifs: [cabin, lighthouse]
        insight:
          title: "The film always stops at the worst frame"
          body: "You see the moment when everything collapses, vividly, and your body responds as though it were here. What never gets shown is the following morning, when you would ring someone, have breakfast and begin, a piece at a time, to deal with it."
        action:
          title: "Run the film on"
          body: "At a calm time of day, take one everyday fear past its usual ending. Who would you call first? What would you have done within a week, and within six months? Keep the answers where you can find them at night."
          goal: { title: "Picture how I would cope", category: mind, perWeek: 2 }

  - key: self-blame
    name: "Turning on yourself"
    description: "How quickly an upset becomes a case against you."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Slow to self-blame"
        meaning: "You can feel bad about something without deciding that you are to blame."
        motifs: [tree, campfire]
        insight:
          title: "One pain at a time"
          body: "When a plan falls through, you have the disappointment to deal with and no prosecution on top. You seem to remember that you chose with what you knew then. That can make real mistakes easier to look at, as admitting one carries no heavy sentence."
        action:
          title: "Claim your tenth"
          body: "In something that went wrong mostly for other reasons, find the small part that was yours and mention it first. You can do so cheaply, and it often frees more anxious people to admit theirs."
          goal: { title: "Be first to own my part in a mishap", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Self-blame with hindsight"
        meaning: "You sometimes hold yourself responsible for what you could only have known later."
        motifs: [reeds, cairn]
        insight:
          title: "‘I should have seen it coming’"
          body: "Now that you know the ending, the clues look enormous. At the time they were mixed in with a hundred other details that led nowhere. You are judging someone who had not read the last page by the standards of someone who has."
        action:
          title: "Go back to what you knew"
          body: "Rebuild the moment of the decision: what information you had, how much time, what else was going on. If a reasonable person could have chosen as you did, call it bad luck. If not, take the lesson and close the file."
          goal: { title: "Judge a choice by what I knew then", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Quick to self-blame"
        meaning: "Whatever goes wrong, you tend to conclude that the fault is in you."
        motifs: [campfire, cabin]
        insight:
          title: "Hurt, and then told off for it"
          body: "Someone lets you down and you are cross with yourself for having trusted them. Blaming yourself can offer a bleak kind of control, since if it was your fault, you could prevent it next time. The price is having nobody on your side when you most need it."
        action:
          title: "Comfort first, inquiry later"
          body: "For the first hour after an upset, treat yourself as you would a friend who had just arrived in that state: a seat, a warm drink, ‘That was hard.’ Questions of fault can be heard tomorrow, if they still seem important."
          goal: { title: "Comfort myself before judging", category: mind, perWeek: 4 }

  - key: other-blame
    name: "Turning on others"
    description: "How quickly an upset becomes a case against someone else."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Slow to build a grievance"
        meaning: "You seldom deal with a bad feeling by finding someone to pin it on."
        motifs: [bridge, swans]
        insight:
          title: "Nobody has to be the villain"
          body: "You can be thoroughly inconvenienced and still suppose that the person was doing their best. Your upsets therefore leave little wreckage in your relationships. Do check that the blame is really being dropped, and has not just been redirected to you."
        action:
          title: "Allow a fair complaint"
          body: "When someone has really been careless with you, try stating it to yourself without supplying their excuse: ‘That was inconsiderate, and I mind.’ You can decide separately whether to do anything about it."
          goal: { title: "Admit to myself when I mind", category: mind, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Cross first, fair later"
        meaning: "Hurt often reaches you as annoyance with someone, which softens with time."
        motifs: [waterfall, stepping-stones]
        insight:
          title: "Anger gets to the door first"
          body: "Being indignant is more comfortable than being embarrassed or sad, so it tends to answer for the whole household. An hour later you can see the other person’s side, and the quieter feeling that was standing behind it all along."
        action:
          title: "Look behind the annoyance"
          body: "While you are still composing the complaint, finish this sentence too: ‘Apart from angry, I feel…’ Left out, worried and foolish are common answers. Tend to that one before deciding whether to send anything."
          goal: { title: "Find the feeling behind my anger", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Upsets become grievances"
        meaning: "Your thoughts often stay fixed on what other people did wrong."
        motifs: [path, jetty]
        insight:
          title: "They are getting a lot of your evenings"
          body: "You assemble the evidence while cooking and deliver the closing speech in bed, and the accused is somewhere else, watching television. You may well have been wronged. Even so, the person serving the time is you."
        action:
          title: "Write it all, send none of it"
          body: "Put the entire complaint into a letter that will stay unsent. At the bottom, add what you need now, and whether it calls for a request, more distance or nothing further. Act only on that last line."
          goal: { title: "Boil a grievance down to one need", category: mind, perWeek: 1 }

  - key: difficulties
    name: "Getting stuck in feelings"
    description: "How much trouble you have noticing, naming, allowing and steering your feelings, taken together."
    direction: higher-worse
    parts: [non-acceptance, goals, impulse, helplessness]
    reversedParts: [awareness, clarity]
    bands:
      - id: low
        from: 1
        label: "Rides out strong feelings"
        meaning: "You can generally have a feeling, know what it is and still choose what to do."
        motifs: [boat, lighthouse]
        insight:
          title: "Upset, and still at the wheel"
          body: "You can be furious or close to tears and remain recognisably yourself. Because feelings do not threaten to take over, you have less need to avoid the situations that cause them, such as hard conversations, risks and goodbyes."
        action:
          title: "Spend it on something that matters"
          body: "Think of a worthwhile thing that comes with an uncomfortable feeling attached: visiting someone who is ill, showing your work, making an apology. You are well equipped for it, so put it in this week."
          goal: { title: "Do one worthwhile, uncomfortable thing", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Swamped once in a while"
        meaning: "You handle everyday feelings, and lose your footing when they are strong or you are run down."
        motifs: [reeds, waterfall]
        insight:
          title: "It depends what else you are carrying"
          body: "The remark that you would laugh off on a rested Saturday floors you on a hungry Thursday. Your skills are real, and they have a weight limit that moves from day to day. Being swamped often says more about the previous twelve hours than about the trigger."
        action:
          title: "Check your margin in the morning"
          body: "As the day starts, take stock of sleep, food, pain and pressure. If two or more are against you, lower the bar on purpose: postpone the delicate conversation and put a real break in the afternoon."
          goal: { title: "Check my reserves each morning", category: body, perWeek: 5 }
      - id: high
        from: 3.4
        label: "Feelings often take over"
        meaning: "Strong feelings are frequently confusing, overwhelming or hard to come back from."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Working harder than anyone can see"
          body: "An ordinary day can contain several waves that knock you over, and you still have to answer emails in between. Some people feel things more strongly, and many were never taught what to do about it. There are therapies that teach exactly these skills, step by step."
        action:
          title: "Begin with the body"
          body: "When a wave hits, leave the reasoning for later. Press your feet into the floor, splash your face with cool water and lengthen each breath out. Rehearse when calm. If feelings often overwhelm you, tell a doctor or therapist, and get help at once if you feel unsafe."
          goal: { title: "Rehearse a grounding routine", category: body, perWeek: 5 }

  - key: awareness
    name: "Noticing feelings"
    description: "How far you pick up on a feeling and give it your attention."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Last to know you are upset"
        meaning: "Feelings tend to build unnoticed until your body or another person points them out."
        motifs: [lantern, heron]
        insight:
          title: "‘I’m not annoyed,’ you snap"
          body: "Other people sometimes know before you do. Your own first clue may be a headache, an empty biscuit packet or a reaction that seems to come from nowhere. Pressing on regardless has probably been useful to you, but it means meeting feelings only once they are large."
        action:
          title: "Check in while the kettle boils"
          body: "Use a daily pause to scan your jaw, shoulders and stomach. Tight or loose, heavy or light? There is no need to name an emotion or change anything. You are just getting used to looking."
          goal: { title: "Do a one-minute body check", category: body, perWeek: 5 }
      - id: middle
        from: 2.9
        label: "Notices the louder feelings"
        meaning: "You register strong emotions, while milder ones can slip past on a busy day."
        motifs: [heron, reeds]
        insight:
          title: "It catches up with you at six"
          body: "Something stings in the morning and you step over it to get to the next task. By evening you are out of sorts and have to work backwards to find out why. The signal did arrive. It was just left unopened with the rest of the post."
        action:
          title: "Acknowledge receipt"
          body: "When you feel a small jolt during the day, give it three seconds and a silent ‘Ouch’ or ‘Noted’ before carrying on. That is often enough to stop it from turning into an unexplained mood."
          goal: { title: "Acknowledge a small feeling on the spot", category: mind, perWeek: 4 }
      - id: high
        from: 4
        label: "Catches feelings early"
        meaning: "You sense an emotion as it begins and take it seriously."
        motifs: [heron, lighthouse]
        insight:
          title: "You feel the first drops"
          body: "A slight tightening tells you that a conversation has taken a turn, well before anything shows. That early notice gives you choices that others miss, such as slowing down or stepping out. Not every flicker needs looking into, of course, and some are only the coffee."
        action:
          title: "Point it at the pleasant ones"
          body: "Attention to feelings tends to get spent on the bad ones. Use yours today to catch three faint good ones, like relief, interest or fondness, and stay with each for the length of a breath."
          goal: { title: "Catch three faint good feelings", category: mind, perWeek: 3 }

  - key: clarity
    name: "Naming feelings"
    description: "How well you can tell which emotion you are having and what it is about."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Feelings arrive as fog"
        meaning: "You often know that you feel bad without knowing in what way or why."
        motifs: [lighthouse, path]
        insight:
          title: "‘I don’t know’ is the honest answer"
          body: "People ask what is wrong and think that you are holding out on them. Really it is all one grey lump. That makes it hard to help yourself, since loneliness, anger and tiredness each call for something different, and you cannot tell which has come."
        action:
          title: "Ask what it wants to do"
          body: "If the name will not come, try the urge. Do you want to hide, shout, run or be held? Hiding often goes with shame, shouting with anger, running with fear and being held with sadness. Treat the answer as a first guess, and see if it fits your day."
          goal: { title: "Work out a feeling from its urge", category: mind, perWeek: 4 }
      - id: middle
        from: 2.9
        label: "Names the broad feeling"
        meaning: "You can identify simple feelings, and mixed ones take longer to untangle."
        motifs: [stepping-stones, heron]
        insight:
          title: "‘Stressed’ covers a lot of ground"
          body: "You have a few all-purpose words that do for most occasions. They can hide useful differences: rushed needs time, resentful needs a conversation, and out of your depth needs help. The most confusing days are those when two feelings come together, like pleased for someone and jealous."
        action:
          title: "Go for the second word"
          body: "Whenever you describe yourself as stressed, fine or fed up, push on to a more exact term, and allow yourself two if they disagree. Then see whether the sharper word suggests something to do."
          goal: { title: "Find a more exact word for my mood", category: mind, perWeek: 3 }
      - id: high
        from: 4
        label: "Names feelings precisely"
        meaning: "You usually know just what you feel and what brought it on."
        motifs: [lantern, birds]
        insight:
          title: "Disappointed, which is different from cross"
          body: "You can tell wistful from sad and nervous from excited, and generally trace each to its source. Finding the word often brings some relief by itself. It also lets you tell people what is going on in a form that they can do something with."
        action:
          title: "Lend someone a word"
          body: "When a friend is struggling to say how they feel, offer a gentle guess with a question mark on it: ‘Sort of let down?’ Be glad to be corrected, since putting you right is how they will find their own."
          goal: { title: "Help someone find words for a feeling", category: social, perWeek: 1 }

  - key: non-acceptance
    name: "Judging your feelings"
    description: "How much you criticise yourself for having an emotion at all."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Allows any feeling"
        meaning: "You let yourself feel what you feel without a telling-off."
        motifs: [waterfall, tree]
        insight:
          title: "No permit required"
          body: "You can cry at an advert or feel a stab of envy and think no less of yourself. To you, a feeling is something that happens, and only what you do about it is up for judgement. Emotions that are let in like this often leave sooner."
        action:
          title: "Admit to an unflattering one"
          body: "In easy company, mention a petty or awkward feeling you had, in the same tone as you would mention the weather. Someone listening may have believed until then that they were the only one."
          goal: { title: "Mention an awkward feeling lightly", category: social, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Some feelings are off limits"
        meaning: "You accept most emotions, and disapprove of yourself for certain ones."
        motifs: [reeds, bridge]
        insight:
          title: "Allowed, if the reason is good enough"
          body: "Grief at a funeral gets your full permission. Feeling crushed because nobody saved you a seat does not, and nor does still minding a week later. You seem to hold a scale of how much each event is worth, and it is going over the allowance that embarrasses you."
        action:
          title: "Say why it makes sense"
          body: "When a feeling seems too big for its occasion, complete the line ‘No wonder I feel this, given…’ You are only granting that it has a cause. Whether to act on it remains entirely up to you."
          goal: { title: "Tell myself why a feeling makes sense", category: mind, perWeek: 3 }
      - id: high
        from: 3.6
        label: "Feels bad for feeling bad"
        meaning: "Being upset often brings a second layer of shame or self-criticism."
        motifs: [campfire, lantern]
        insight:
          title: "Apologising for your own tears"
          body: "First comes the hurt, and right behind it a voice saying that you are ridiculous to be hurt. The second part frequently lasts longer than the first. If scolding could make a person feel less, it would have worked by now, so you can afford to try something gentler."
        action:
          title: "Give it ninety seconds of permission"
          body: "Rest a hand wherever the feeling sits and tell yourself, ‘This is allowed.’ Stay for about a minute and a half. The critical voice will probably object, and you can let it talk without taking it up."
          goal: { title: "Let a feeling be there briefly", category: mind, perWeek: 4 }

  - key: goals
    name: "Being derailed"
    description: "How far an upset stops you from getting on with what you meant to do."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Carries on while upset"
        meaning: "You can keep your mind on a task even when you are hurting."
        motifs: [windmill, path]
        insight:
          title: "Bad news at ten, meeting at half past"
          body: "And you are there, making sense. Work may even steady you. Since you go on functioning, though, nobody thinks to send you home or bring you soup, and you can mistake being able to continue for being all right."
        action:
          title: "Take the break you did not need"
          body: "On a day when you have pushed through something painful, cancel one non-essential thing anyway. Use the space for a walk or a talk with someone close, and see what has been waiting for you to stop."
          goal: { title: "Ease off after pushing through", category: body, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Slowed down by upsets"
        meaning: "When upset you manage routine things, and demanding ones have to wait."
        motifs: [stepping-stones, windmill]
        insight:
          title: "The same paragraph, four times"
          body: "You can still do the shopping and answer simple messages, but anything that needs real thought slides off. Part of your attention has been called away. Sitting there forcing it tends to give you poor work and a second reason to feel bad."
        action:
          title: "Keep a rainy-day job list"
          body: "Save up some mindless, useful tasks, like filing, folding or deleting. When you are rattled, switch to those for half an hour before trying the hard thing again. The day keeps moving while you settle."
          goal: { title: "Switch to an easy job when rattled", category: career, perWeek: 2 }
      - id: high
        from: 3.9
        label: "An upset takes the whole day"
        meaning: "Once you are upset, your plans tend to fall away."
        motifs: [stepping-stones, lantern]
        insight:
          title: "One text, and the afternoon is gone"
          body: "The gym, the essay and dinner all get cancelled while you wait to feel able. Unluckily, those were some of the things that would have helped, and by night there is a backlog to feel bad about too. None of this is laziness."
        action:
          title: "Keep a token of the plan"
          body: "Do a tiny version of what you had intended, and bring the feeling along: walk to the corner, write two lines, boil an egg. You need not feel better first. The point is that the day still has something of yours in it."
          goal: { title: "Do five minutes of the plan anyway", category: growth, perWeek: 3 }

  - key: impulse
    name: "Acting in the heat"
    description: "How often a strong feeling turns into action before you have chosen."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Pauses before reacting"
        meaning: "Even when feelings run high, you seldom do things that you regret."
        motifs: [lighthouse, jetty]
        insight:
          title: "A folder full of unsent replies"
          body: "You feel the urge to say it, slam it or resign on the spot, and something in you waits. That gap has saved you many apologies. Its one drawback is that by the time you are calm, a thing that needed saying can seem no longer worth the bother."
        action:
          title: "Send the cool version"
          body: "The day after holding your tongue, ask whether there was a fair point inside the heat. If so, make it, in two calm sentences. Restraint is at its best when it postpones the message without cancelling it."
          goal: { title: "Make my point once I am calm", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "The odd heated moment"
        meaning: "You usually hold back, with lapses in certain company or situations."
        motifs: [waterfall, cairn]
        insight:
          title: "Composed at work, less so in the kitchen"
          body: "Your brakes are good, and they tend to fail in the same places: with family, behind the wheel, or late at night with a phone in your hand. Those are the spots where acting is easiest and the day’s restraint has already been spent."
        action:
          title: "Rehearse the usual flashpoint"
          body: "You can probably name the next occasion already: the school run, the Sunday phone call, the roadworks. Just beforehand, picture the provoking moment and one thing that you will do when it comes, such as lowering your voice or taking a sip of water. Then the choice is already made."
          goal: { title: "Plan a calm response to a flashpoint", category: mind, perWeek: 3 }
      - id: high
        from: 3.6
        label: "Feelings act before you do"
        meaning: "Strong emotion often has you saying or doing things that you later wish undone."
        motifs: [jetty, reeds]
        insight:
          title: "Ten seconds, then a day of clearing up"
          body: "In the moment, doing something feels like the only way to survive the feeling. Soon afterwards you are yourself again, looking at the message or the receipt and wondering who thought that was a good idea. The regret shows that your judgement is sound. It just needs longer to arrive than the urge does."
        action:
          title: "Outlast it by ten minutes"
          body: "Set a timer, put down the phone and walk briskly away from the scene. Rate the urge at the start and at the end. If your urges involve hurting yourself or anyone else, contact a doctor or a crisis line now."
          goal: { title: "Wait ten minutes on an urge", category: mind, perWeek: 4 }

  - key: helplessness
    name: "Doubting it will pass"
    description: "How far you believe, while upset, that nothing you do will help."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Trusts a mood to pass"
        meaning: "Even at a low point, you know that it will lift and that you can help it along."
        motifs: [path, wildflowers]
        insight:
          title: "You have been here before, and left"
          body: "In the middle of a miserable evening, some part of you is already saying ‘Bath, bed, see how it looks tomorrow.’ That confidence takes the fear out of feeling bad. You have only the mood to get through, without the dread that it is permanent."
        action:
          title: "Add a spare remedy"
          body: "Your usual comforts may depend on things that can be taken away, such as running, a certain friend or being at home. Try out one that would work anywhere, like slow breathing or a poem known by heart."
          goal: { title: "Try a new way of settling myself", category: mind, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Can lose sight of what helps"
        meaning: "You have things that work, and lose sight of them when you feel worst."
        motifs: [cairn, lantern]
        insight:
          title: "‘Why didn’t I do this hours ago?’"
          body: "You finally take the shower or ring a friend, and it helps, as it did last time. A low mood hides its own exits. The knowledge is there on good days, when you do not need it, so it has to be left somewhere you will trip over it."
        action:
          title: "Leave a note for next time"
          body: "Just after a bad mood lifts, record how long it lasted and what shifted it, addressed to yourself in the next one. Pin it on your phone. You are more likely to believe it from someone who has been there."
          goal: { title: "Note what lifted a bad mood", category: mind, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Bad moods feel endless"
        meaning: "When you are upset, it often seems that nothing will help and it will never lift."
        motifs: [lantern, campfire]
        support: distress
        insight:
          title: "From inside, it has no edges"
          body: "While it lasts, you cannot remember feeling otherwise or imagine doing so again, and every suggestion sounds useless. That sense of for ever is one of the things the mood does. It is a poor guide to what will really help, however sure it sounds."
        action:
          title: "Aim for slightly less awful"
          body: "Look for one notch of relief: a blanket, some food, daylight, a message saying ‘Bad day, can you talk?’ If the hopelessness lasts for days, see your doctor. Should it ever bring thoughts of ending your life, ring a crisis line straight away."
          goal: { title: "Do one small thing for relief", category: mind, perWeek: 5 }

  - key: suppression
    name: "Keeping it off your face"
    description: "How much you hide what you feel from the people around you. Researchers call this expressive suppression."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Upsets show on your face"
        meaning: "People can generally see when something has got to you."
        motifs: [waterfall, wildflowers]
        insight:
          title: "No career in poker"
          body: "You walk in and someone says, ‘What’s happened?’ Comfort reaches you quickly that way, and people tend to trust what they see. Now and then a passing reaction gets read as your final opinion, before you have had time to form one."
        action:
          title: "Get the news in private first"
          body: "When you are expecting something that may sting, such as feedback or a decision, ask to have it in writing or open it alone. Your face can then do whatever it needs to, and you get to choose which of your reactions to bring to the conversation."
          goal: { title: "Take in hard news in private first", category: mind, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Chooses who sees an upset"
        meaning: "You keep feelings covered with some people and let them show with others."
        motifs: [bridge, cabin]
        insight:
          title: "Holding it until the car"
          body: "You get through the meeting or the party with a pleasant face, and let go once a door has shut. Being able to choose is useful. It does mean that one or two people see nearly all of it, sometimes with no idea what they are getting the end of."
        action:
          title: "Let a little out on the way"
          body: "Try a mild, true remark at the time, such as ‘That’s disappointing, I’d hoped for a yes.’ It is perfectly presentable in most company, and leaves less to be unloaded when you get home."
          goal: { title: "Voice a mild feeling at the time", category: social, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Keeps upsets out of sight"
        meaning: "You usually look composed, whatever is going on inside."
        motifs: [heron, cabin]
        insight:
          title: "‘You’re always so calm’"
          body: "You have been told this on some of your worst days. Composure may be good manners where you come from, or necessary in your work, and it is a real skill. It hides a feeling better than it shrinks one, however, and people cannot respond to what they never see."
        action:
          title: "Report it without performing it"
          body: "You can keep your level voice and still pass on the information. Tell one trusted person, ‘It doesn’t show, but I’m having a hard week.’ Nothing more dramatic is required for them to know."
          goal: { title: "Tell one person what does not show", category: social, perWeek: 1 }

items:
  - { scale: awareness, text: "I notice the first signs in my body, such as a tight chest or jaw." }
  - { scale: planning, text: "I work out one practical thing to do next." }
  - { scale: rumination, text: "I replay the scene in my head for hours." }
  - { scale: suppression, text: "I arrange my face so that nobody can tell." }
  - { scale: perspective, text: "I picture how small it will look a year from now." }
  - { scale: impulse, text: "I fire off words or messages that I later regret." }
  - { scale: acceptance, text: "I can say ‘it has happened’ and start from there." }
  - { scale: self-blame, text: "I tell myself that I should have seen it coming." }
  - { scale: clarity, text: "I can find the exact word for what I feel." }
  - { scale: goals, text: "My plans for the rest of the day fall apart." }
  - { scale: refocusing, text: "I give my mind a rest with something I enjoy." }
  - { scale: catastrophising, text: "My mind races ahead to everything it could ruin." }
  - { scale: non-acceptance, text: "I tell myself that a grown adult should be tougher than this." }
  - { scale: reappraisal, text: "I try telling myself the story in a more hopeful way." }
  - { scale: other-blame, text: "I build a case in my head against whoever was involved." }
  - { scale: helplessness, text: "Every idea for cheering myself up seems pointless." }
  - { scale: perspective, text: "I remind myself of the parts of my life that are still fine." }
  - { scale: goals, text: "I lose the thread of whatever I am reading or listening to." }
  - { scale: acceptance, text: "I get stuck on the thought that it should never have happened.", reverse: true }
  - { scale: awareness, text: "Other people spot that I am upset before I do.", reverse: true }
  - { scale: self-blame, text: "I end up cross with myself, whoever caused it." }
  - { scale: planning, text: "I sort out which parts of the problem I can change." }
  - { scale: suppression, text: "I keep my voice bright, whatever is going on inside." }
  - { scale: catastrophising, text: "It seems like a blow that my life will never recover from." }
  - { scale: reappraisal, text: "I look for a door that the setback might have opened." }
  - { scale: impulse, text: "I take a moment to think before I respond.", reverse: true }
  - { scale: rumination, text: "I lie awake composing what I should have said." }
  - { scale: clarity, text: "It is all one blur, and I only know that I feel bad.", reverse: true }
  - { scale: other-blame, text: "I look around for someone to be angry with." }
  - { scale: refocusing, text: "I turn my thoughts to something I am looking forward to." }
  - { scale: helplessness, text: "I trust that I can help the mood to lift.", reverse: true }
  - { scale: non-acceptance, text: "I feel that I owe people an apology for having feelings about it." }
  - { scale: planning, text: "I think through a few ways of putting things right." }
  - { scale: catastrophising, text: "The worst possible outcome starts to feel like the likely one." }
  - { scale: clarity, text: "I can trace my mood back to what set it off." }
  - { scale: suppression, text: "Anyone in the room can read it on me.", reverse: true }
  - { scale: acceptance, text: "I let go of how I had wanted things to go." }
  - { scale: other-blame, text: "I dwell on how much easier life would be if others behaved properly." }
  - { scale: goals, text: "I can carry on with the job in front of me.", reverse: true }
  - { scale: reappraisal, text: "I find a kinder explanation than the one I first thought of." }
  - { scale: rumination, text: "Days later, I am still chewing it over." }
  - { scale: non-acceptance, text: "I let myself feel it without passing judgement.", reverse: true }
  - { scale: impulse, text: "I do something drastic on the spot, such as quitting, spending or slamming a door." }
  - { scale: perspective, text: "I remember harder things that I have come through." }
  - { scale: self-blame, text: "I take it as more evidence of something wrong with me." }
  - { scale: awareness, text: "I stop for a moment to see how it has affected me." }
  - { scale: helplessness, text: "I lose the ability to imagine feeling all right again." }
  - { scale: refocusing, text: "I can set it aside for an hour and get absorbed in something else." }
