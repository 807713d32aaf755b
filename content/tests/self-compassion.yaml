id: self-compassion
version: 1
revision: 1
title: "Self-compassion and resilience"
area: positive
access: premium
icon: heart-circle
minutes: 4
scoring: mean
lead: total
purpose: "How you treat yourself when things go wrong, and how you find your feet again afterwards."
audience: "Any adult."
instructions: "Bring to mind some mistakes, disappointments and bad days from the last few months. Answer for what usually went on inside you, even if nobody else could have told."
recallPeriod: "last few months"
prompt: "When things go wrong for me…"
answers:
  scale: likert5
  labels: ["Almost never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Self-compassion · Neff, 2003; resilience · Smith and others, 2008"
  measures: "Three ways of supporting yourself in difficulty, three ways of making it harder, and how readily you recover."
  origin: "We wrote these questions ourselves, following Kristin Neff’s six-part model of self-compassion and research that treats resilience as recovery from stress."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Researchers disagree about whether the kind and the harsh responses belong in one total, so look at the six parts too."
    - "The three harsher scales overlap with low mood, and with our Critical inner voice test."
    - "Recovery depends on what happened and on the help you had. Being slow to recover from a great loss is no lack of resilience."
    - "The bands are descriptions that we chose. They are not tested cut-offs or a diagnosis."
  sources:
    - citation: "Neff (2003). The development and validation of a scale to measure self-compassion. Self and Identity, 2, 223–250."
      url: "https://doi.org/10.1080/15298860309027"
    - citation: "Smith, Dalen, Wiggins, Tooley, Christopher & Bernard (2008). The brief resilience scale: assessing the ability to bounce back. International Journal of Behavioral Medicine, 15, 194–200."
      url: "https://doi.org/10.1080/10705500802222972"

scales:
  - key: total
    name: "Self-compassion"
    description: "How far you meet your own troubles with kindness, fellow feeling and a level gaze. Resilience is shown separately."
    direction: higher-better
    parts: [self-kindness, common-humanity, balance]
    reversedParts: [self-judgement, isolation, over-identification]
    bands:
      - id: low
        from: 1
        label: "Owed some of your kindness"
        meaning: "When life hurts, you tend to get little comfort from yourself and a good deal of blame."
        motifs: [cabin, lantern]
        insight:
          title: "The one exception to your kindness"
          body: "If a friend made your mistakes, you would probably know just what to say. For yourself there’s a different rule, and it may feel like the only thing keeping you up to standard. However old the habit is, a gentler one can be learned alongside it."
        action:
          title: "Aim for fair before warm"
          body: "Kind words can ring false at first, so begin with accuracy. After a bad moment, state what happened, what you were up against and what you got right. If being gentler stirs up painful feelings, go slowly, perhaps with a counsellor beside you."
          goal: { title: "Give myself a fair hearing", category: mind, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Kind on second thoughts"
        meaning: "You can be understanding with yourself, though it is not always your first response."
        motifs: [bridge, reeds]
        insight:
          title: "The friend arrives late"
          body: "After a blunder, the scolding voice tends to be first on the scene. The reasonable one turns up that evening or the next day, and points out that anyone might have done it. You already have both. What would change your week is a shorter wait between them."
        action:
          title: "Have tomorrow’s words ready today"
          body: "Think of what you usually end up telling yourself once the sting has faded. Save that sentence on your phone. The next time something goes wrong, read it within five minutes, even though you won’t quite believe it yet."
          goal: { title: "Speak kindly to myself after a slip", category: mind, perWeek: 3 }
      - id: high
        from: 3.6
        label: "On your own side"
        meaning: "You usually meet your own mistakes and hurts with warmth and a sense of proportion."
        motifs: [campfire, tree]
        insight:
          title: "You can afford to fail"
          body: "Since a flop won’t be followed by days of punishment, it’s cheaper for you to try things, and easier to say sorry. From outside this can look like confidence that all will go well. Really it is knowing that you’ll be decently treated if it doesn’t."
        action:
          title: "Use the firmer kind of care"
          body: "Compassion can prevent a hard day as well as soothe one. Look at the week ahead as someone who loves you would, and do what they’d insist on, whether that is declining a request, making an appointment or starting the dreaded job early."
          goal: { title: "Protect myself from one hard day", category: growth, perWeek: 1 }

  - key: self-kindness
    name: "Kindness to yourself"
    description: "How far you actively comfort and look after yourself when you are hurting."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Last in line for comfort"
        meaning: "You rarely offer yourself care or encouragement when things are hard."
        motifs: [cabin, campfire]
        insight:
          title: "The worse the day, the less you get"
          body: "On your hardest days you may skip lunch, stay in the wet socks and push on until late. It needn’t be deliberate. Comfort just doesn’t occur to you, or it seems like something to be earned once everything has been put right."
        action:
          title: "Treat yourself as a guest"
          body: "No soothing speeches are required. When a day goes badly, do one physical thing that you would do for a guest who arrived in that state: something hot to eat, a warm jumper, a seat. Do it before the problem is solved."
          goal: { title: "Give myself one physical comfort", category: body, perWeek: 4 }
      - id: middle
        from: 2.5
        label: "Kind to yourself at times"
        meaning: "You look after yourself in some kinds of trouble more than in others."
        motifs: [jetty, bridge]
        insight:
          title: "Only if it wasn’t your fault"
          body: "Flu earns you a blanket and an early night. A mess of your own making is less likely to, although it can hurt just as much. Somewhere there’s a quick check of whether you qualify for sympathy, and the times you fail it are often when you most need some."
        action:
          title: "Own it and soothe it"
          body: "After a slip, try a sentence with ‘and’ in the middle: ‘That was my doing, and it’s a rotten feeling.’ Then take one step for each half, a small repair and a small comfort. Neither has to wait for the other."
          goal: { title: "After a slip, mend it and comfort myself", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Good to yourself in a storm"
        meaning: "You respond to your own pain with warmth and practical care."
        motifs: [campfire, wildflowers]
        insight:
          title: "You know what helps"
          body: "After a bruising day, something in you says ‘Right, let’s get you home.’ You lower the bar for the evening without a long trial first. It may seem like mere common sense to you, but plenty of people have never heard that voice in their own heads."
        action:
          title: "Let it be overheard"
          body: "When you drop or forget something in company, say your usual friendly response out loud: ‘Never mind, it’s been a long day.’ Children, colleagues and self-critical friends learn more from hearing that than from being told to go easy."
          goal: { title: "Be kind to myself out loud", category: social, perWeek: 2 }

  - key: self-judgement
    name: "Judging yourself"
    description: "How far you respond to your own mistakes with scolding or punishment."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Corrects without scolding"
        meaning: "You seldom attack yourself for getting something wrong."
        motifs: [tree, jetty]
        insight:
          title: "A mistake stays a mistake"
          body: "When you send the wrong attachment, the conclusion you draw is that you sent the wrong attachment. No inquiry into your character follows. That leaves your attention free for the fix, and may leave you puzzled when a friend is still berating themselves over something similar."
        action:
          title: "Collect the lesson anyway"
          body: "Errors that don’t sting can be forgotten before they have taught you much. Once a week, look back at one in a spirit of interest and change something practical, like a reminder or a checklist, so that it’s less likely to return."
          goal: { title: "Turn one slip into a small fix", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Sharp about certain slips"
        meaning: "You let some mistakes pass and come down hard on others."
        motifs: [reeds, cairn]
        insight:
          title: "Harshest where you care most"
          body: "Burning the toast is funny. But get something wrong in the area you pride yourself on, as a worker, parent or friend, and the tone turns icy. The sharpness marks what matters to you, and it makes you most nervous just where you would like to be at your best."
        action:
          title: "Translate the insult"
          body: "When you catch a cutting remark, restate it as the wish behind it. ‘I’m so useless’ might become ‘I really wanted to be reliable there.’ The second version keeps your standard, and unlike the first it suggests what to do next."
          goal: { title: "Reword a self-criticism as a wish", category: mind, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Tough on your own mistakes"
        meaning: "You often meet your mistakes with harsh words or by withholding things from yourself."
        motifs: [lantern, cabin]
        insight:
          title: "Getting in before anyone else can"
          body: "By the time someone says ‘Don’t worry about it’, you have already said far worse than they ever would. It may once have been a way of staying safe from blame. Heard daily, though, the voice starts to sound like plain fact, when it’s really one anxious opinion."
        action:
          title: "Retire one word"
          body: "Identify the name you most often call yourself, and take just that one out of service. When it slips out, say ‘No, I made a mistake’ and carry on. If the voice ever turns to hurting yourself, please contact a doctor or support line that day."
          goal: { title: "Drop the harshest name I call myself", category: mind, perWeek: 5 }

  - key: common-humanity
    name: "Shared humanity"
    description: "How readily you remember that struggling and falling short happen to everyone."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Forgets others stumble too"
        meaning: "In a hard moment, it rarely occurs to you that other people have been there."
        motifs: [bridge, lantern]
        insight:
          title: "True in theory"
          body: "Of course you know that everybody makes mistakes. The knowledge just isn’t available when you are standing there with a burning face. It doesn’t help that most people do their failing in private, so you have few real examples to hand when you need one."
        action:
          title: "Find someone who’s been there"
          body: "Look for a first-hand account of your particular trouble, in a memoir, a podcast or a friend’s past. Stop when you reach a sentence that you could have written yourself, and keep it. One real example does more than any amount of ‘nobody’s perfect’."
          goal: { title: "Find a story like mine", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Comforted by others’ stories"
        meaning: "You sometimes see your troubles as shared, often after a reminder."
        motifs: [birds, bridge]
        insight:
          title: "It takes someone else to say it"
          body: "A friend admits that they, too, dread the phone or have shouted over something tiny, and your shoulders come down an inch. The relief is quick and real. You just tend to wait for it to be delivered, when you could often have guessed it on your own."
        action:
          title: "Picture tonight’s company"
          body: "When something is weighing on you, imagine the other people in your town who are facing the same thing this evening. Give one of them a kitchen and a face. Wish them an easier night, then include yourself in the wish."
          goal: { title: "Think of others in the same boat", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Human like everyone else"
        meaning: "Your difficulties tend to make you feel closer to other people."
        motifs: [birds, campfire]
        insight:
          title: "Joining a very large club"
          body: "When you fail the test or say the wrong thing, part of you is already thinking of all the others who have. It takes the shame out without pretending that nothing happened. Your own bad times have probably made you easier to confide in."
        action:
          title: "Offer a stumble of your own"
          body: "When someone is mortified, hear them out and then share a matching moment from your life in three sentences or fewer. Hand the conversation straight back. Kept that short, it says ‘You’re in good company’ without making their trouble seem small."
          goal: { title: "Help someone feel less alone in it", category: social, perWeek: 1 }

  - key: isolation
    name: "Feeling alone in it"
    description: "How far your setbacks make you feel different and cut off from other people."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Still belongs on bad days"
        meaning: "Setbacks seldom make you feel cut off from other people."
        motifs: [swans, tree]
        insight:
          title: "You still go to the dinner"
          body: "A bad week doesn’t make you feel unfit for company. You can turn up, say that things are rubbish and eat your pudding. Your place among people doesn’t seem to you to depend on doing well, so you stay within reach of help just when it’s useful."
        action:
          title: "Invite someone as they are"
          body: "Others vanish when they are struggling, and it can look like being busy. Think of someone who has dropped out of sight and send a come-as-you-are invitation. Mention that they don’t have to be cheerful or have any news."
          goal: { title: "Reach out to someone gone quiet", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Retreats until it’s sorted"
        meaning: "Some setbacks leave you feeling apart from others for a while."
        motifs: [boat, bridge]
        insight:
          title: "Told only in the past tense"
          body: "Friends do hear about your troubles, generally once they’re over and have a decent ending. While one is going on, you reply more slowly and everyone else’s life looks suspiciously tidy. They may well be editing theirs in just the same way."
        action:
          title: "Share it before it has an ending"
          body: "Mention one small difficulty to a friend while it is still unresolved. You can add that you aren’t after solutions. See whether having someone know makes any difference to the weight of it, and whether they offer one back."
          goal: { title: "Mention a trouble while it’s current", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Feels alone in hard times"
        meaning: "When things go wrong, you often feel set apart from everyone else."
        motifs: [lantern, campfire]
        insight:
          title: "As if everyone else got the manual"
          body: "On a bad day, even strangers at the bus stop seem to know something about living that you missed. So you hide, and hiding keeps you from hearing the ‘Oh, me too’ that would help. This sense of being uniquely wrong is, oddly, a very widely shared feeling."
        action:
          title: "Keep one thread attached"
          body: "When you want to disappear, close the apps where people look perfect and keep one light contact going. Send a friend a single line, or go and sit somewhere with people about. You don’t need to explain anything or be good company."
          goal: { title: "Stay in light contact on a bad day", category: social, perWeek: 2 }

  - key: balance
    name: "Facing it calmly"
    description: "How well you can acknowledge that something hurts and see it at its true size. Researchers call this mindfulness."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Hurt is hard to face calmly"
        meaning: "You find it hard to stop and take a calm look at what hurts."
        motifs: [jetty, lantern]
        insight:
          title: "Too near or too far to see"
          body: "When trouble comes, you may be so deep in it that you can’t see its shape. Or you may keep busy for days, until someone is unexpectedly nice and your eyes fill. Either way, you miss the quiet moment in which you might have asked yourself what you need."
        action:
          title: "Say ‘ouch’ first"
          body: "After a knock, take ten seconds before you do anything about it. Breathe out and tell yourself, in any words you like, ‘That one hurt.’ Then go on as you would have. You’re only registering it, and needn’t go any deeper."
          goal: { title: "Take ten seconds to register a knock", category: mind, perWeek: 3 }
      - id: middle
        from: 2.75
        label: "Level about smaller knocks"
        meaning: "You can look calmly at everyday upsets, while larger ones are harder to face."
        motifs: [stepping-stones, heron]
        insight:
          title: "Either ‘fine’ or ‘a disaster’"
          body: "With an everyday disappointment you can say just how much it bothers you. Past a certain size the dial gets jumpy, and you may insist that it’s nothing at lunchtime and be sure it is everything by midnight. The truth is usually sitting somewhere between the two."
        action:
          title: "Take its measurements"
          body: "Give an upset two sentences, one beginning ‘This affects…’ and the other ‘This doesn’t affect…’ Be truthful in both. Doing the pair together stops you from shrinking the thing, and also shows you where its edges are."
          goal: { title: "Name what an upset does not affect", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Sees hurt at its true size"
        meaning: "You can acknowledge pain plainly, without denying or enlarging it."
        motifs: [heron, lighthouse]
        insight:
          title: "‘I’m sad, and I’ll be all right’"
          body: "When you say a sentence like that, you mean both parts. A disappointment gets looked at directly, so it has less need to leak out as snappishness or a sleepless night. Because you report it so evenly, people may underestimate how much you would welcome some care."
        action:
          title: "Add a request to the report"
          body: "The next time you calmly tell someone that you’re having a hard day, finish with what would help: a hug, a walk, the washing-up done. Seeing your state clearly is half the job, and this lets other people do the rest."
          goal: { title: "Say what would help me", category: social, perWeek: 1 }

  - key: over-identification
    name: "Getting swallowed up"
    description: "How far a setback takes over your thoughts and your view of yourself. Researchers call this over-identification."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Keeps a setback in its place"
        meaning: "One thing going wrong seldom spreads to the rest of your day."
        motifs: [boat, cairn]
        insight:
          title: "Watertight compartments"
          body: "For you, a dreadful morning is no bar to a perfectly nice lunch. The problem hasn’t gone, but it stays in its own part of the boat. If someone close to you is built differently, your ability to enjoy a film in mid-crisis may astonish them."
        action:
          title: "Open the hatch on purpose"
          body: "Things that are easy to set aside can stay there too long. Once a week, ask yourself whether anything you shelved still needs a decision, an apology or a few minutes of being sad about. Give it that, then close up again."
          goal: { title: "Revisit one thing I set aside", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Setbacks linger for a while"
        meaning: "A setback can fill your mind for a while before it shrinks again."
        motifs: [reeds, path]
        insight:
          title: "It waits for a quiet moment"
          body: "While you’re occupied, the awkward exchange stays in the background. Then you get in the shower or turn off the light, and there it is, ready for another showing. Going over it feels like working on it, though after the second replay little new turns up."
        action:
          title: "Ask the replay for its news"
          body: "When a scene starts again, check whether this run has told you anything fresh. If so, note the one thing to do about it. If not, move to something that needs words or hands, like a crossword, a recipe or a phone call."
          goal: { title: "Break off from replaying a bad moment", category: mind, perWeek: 3 }
      - id: high
        from: 3.75
        label: "Setbacks fill the sky"
        meaning: "When something goes wrong, it often becomes all that you can see."
        motifs: [lighthouse, cabin]
        insight:
          title: "From one remark to your whole life"
          body: "It can take under a minute to get from a lukewarm comment to every failure since school. From inside, it feels like finally seeing the truth. Yet you have come out the other side each time so far, and found the rest of your life still standing there."
        action:
          title: "List what else is true"
          body: "When one thing has taken over, press your feet into the floor and name five facts that it hasn’t touched. The cat needs feeding, your friend still likes you, it’s Thursday. Leave all conclusions about yourself until you have eaten and slept."
          goal: { title: "Name five things that are still true", category: mind, perWeek: 3 }

  - key: resilience
    name: "Resilience"
    description: "How readily your energy, routines and willingness to try return after a hard time. It is not part of the total."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Needs time to mend"
        meaning: "Hard times stay with you, and getting back to normal takes a good while."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Over for everyone but you"
          body: "The crisis has passed and people have stopped asking, but your sleep and your nerve haven’t caught up. Recovery is slower when knocks come close together or when you have little help. It says at least as much about the load as about the person under it."
        action:
          title: "Put one ordinary thing back"
          body: "Leave ‘back to normal’ for later and restore a single fixture, such as breakfast, a daily walk or a weekly call. Keep it for a week before adding another. If months have gone by with no easing, a doctor or counsellor is a sensible next step."
          goal: { title: "Keep one ordinary routine going", category: body, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Recovers in good time"
        meaning: "Setbacks knock you off your stride for a time, and then you recover."
        motifs: [stepping-stones, reeds]
        insight:
          title: "You forget that you always do"
          body: "In the first days after a blow, you doubt that you’ll get over this one. Some time later you notice that you haven’t thought about it since Tuesday. Because the mending is so gradual, you may credit time alone and overlook the things you did that helped."
        action:
          title: "Study your last comeback"
          body: "Go back over a setback that you have recovered from. Who did you see, what did you stop doing, and what was the first sign of improvement? Take the most helpful piece and keep it going now, so it’s in working order for next time."
          goal: { title: "Keep up what helps me recover", category: growth, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Springs back"
        meaning: "You regain your energy and direction soon after a hard time."
        motifs: [reeds, wildflowers]
        insight:
          title: "Making new plans by the weekend"
          body: "Bad news lands, you have a rough night or two, and then you catch yourself wondering what to try next. People notice, and tend to hand you the heavy end of things. An occasional loss will take much longer, and that won’t mean you have lost the knack."
        action:
          title: "Service what holds you up"
          body: "Quick recovery usually rests on something: a friend who listens, decent sleep, a little money put by. Work out what yours rests on and put something back into it this week, while you have no particular need of it."
          goal: { title: "Look after one of my supports", category: growth, perWeek: 1 }

items:
  - { scale: self-kindness, text: "I talk to myself in the voice I would use with someone I love." }
  - { scale: over-identification, text: "One bad moment takes over the rest of my day." }
  - { scale: resilience, text: "I am back in my usual routines within a few days." }
  - { scale: common-humanity, text: "I think of someone I know who has been through the same." }
  - { scale: self-judgement, text: "I call myself names in my head." }
  - { scale: balance, text: "I stop for a moment and admit to myself that this hurts." }
  - { scale: isolation, text: "It seems that everyone else knows how to do life and I don’t." }
  - { scale: resilience, text: "I stay drained for weeks after the trouble has passed.", reverse: true }
  - { scale: self-kindness, text: "I do something to comfort myself, like making a good meal or resting." }
  - { scale: over-identification, text: "I replay what happened until I can think of nothing else." }
  - { scale: common-humanity, text: "I remember that people I admire have made a mess of things too." }
  - { scale: self-judgement, text: "I feel I should go without nice things until I have made up for it." }
  - { scale: resilience, text: "My appetite for trying again soon returns." }
  - { scale: isolation, text: "I feel unfit for company until I have sorted myself out." }
  - { scale: balance, text: "I can describe what happened without making it bigger or smaller than it was." }
  - { scale: self-judgement, text: "I give myself a telling-off that I would never give anyone else." }
  - { scale: self-kindness, text: "I ask less of myself for a little while." }
  - { scale: resilience, text: "I stop making plans, in case they go wrong too.", reverse: true }
  - { scale: common-humanity, text: "It gives me a fellow feeling for others who are struggling." }
  - { scale: over-identification, text: "It brings all my past failures flooding back." }
  - { scale: balance, text: "I can let myself be disappointed, knowing that the feeling will move on." }
  - { scale: isolation, text: "I am sure that nobody I know would understand." }
  - { scale: resilience, text: "Before long I can enjoy ordinary things again." }
  - { scale: self-judgement, text: "I put it all down to my own faults, whatever else played a part." }
  - { scale: common-humanity, text: "I think of it as my turn for something that comes to everybody." }
  - { scale: over-identification, text: "The feeling gets so big that I cannot imagine feeling any other way." }
  - { scale: balance, text: "I take a calm look at how it is affecting me." }
  - { scale: isolation, text: "I feel as if a pane of glass has come between me and other people." }
  - { scale: resilience, text: "I adjust to the new situation and find a way to carry on." }
  - { scale: self-kindness, text: "I reassure myself that I am still worth caring about." }
