id: parenting-style
version: 1
revision: 1
title: "Parenting style"
area: family_love
access: premium
icon: home
minutes: 5
scoring: mean
lead: top
purpose: "Your own mix of guiding, commanding and indulging, and the everyday habits that make it up."
audience: "Parents and carers who regularly look after a child aged 4 to 17."
instructions: "Keep one child in mind. Answer for what happens on an ordinary, busy day, which may differ from what you believe in. Most parents use some of every style, so you will see a mix and no single type."
recallPeriod: "last six months"
prompt: "With my child…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Baumrind’s three styles · Robinson and others, 1995"
  measures: "Three styles of parenting: guiding (which researchers call authoritative), commanding (authoritarian) and indulging (permissive), with the habits behind each."
  origin: "We wrote these questions ourselves, following the styles described by Diana Baumrind and the everyday practices that Robinson and colleagues grouped under them."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. You are not compared with other parents, and the bands are descriptions, not tested cut-offs."
  limits:
    - "Nearly all parents rate themselves highest on guiding, so the styles are ordered by their bands and not by their raw scores. Guiding needs a higher score than the others to count as strong, which is our own judgement."
    - "What counts as strict or warm differs between cultures, and much of the research comes from Western families."
    - "Children shape their parents too. You may have a different style with each child."
    - "The test cannot tell whether a child is safe. Any physical punishment matters, whatever the other scores."
  sources:
    - citation: "Robinson, Mandleco, Olsen & Hart (1995). Authoritative, authoritarian, and permissive parenting practices: development of a new measure. Psychological Reports, 77, 819–830."
      url: "https://scholar.google.com/scholar?q=Authoritative%2C+authoritarian%2C+and+permissive+parenting+practices%3A+development+of+a+new+measure"
    - citation: "Gershoff & Grogan-Kaylor (2016). Spanking and child outcomes: old controversies and new meta-analyses. Journal of Family Psychology, 30, 453–469."
      url: "https://doi.org/10.1037/fam0000191"

scales:
  - key: authoritative
    name: "Guiding"
    description: "How much you lead through warmth, reasons and giving your child a say. Researchers call this the authoritative style."
    direction: higher-better
    parts: [connection, reasoning, voice]
    bands:
      - id: low
        from: 1
        label: "More managing than guiding"
        meaning: "Getting through the day leaves limited room for comfort, reasons or choices."
        motifs: [stepping-stones, lantern]
        insight:
          title: "A day made of instructions"
          body: "Get up, eat that, hurry, stop it, bed. If you played back a weekday, much of it might sound like this. Perhaps time is short, or nobody talked things over with you as a child. The other kind of conversation can be learned, and it starts with very small additions."
        action:
          title: "Connect, then direct"
          body: "Before the first instruction of the morning and the first of the evening, spend half a minute on your child: a hand on the shoulder, a remark about what they are doing. Then ask. See whether the request goes down differently."
          goal: { title: "A friendly word before an instruction", category: love, perWeek: 5 }
      - id: middle
        from: 3
        label: "Guides when time allows"
        meaning: "You listen and explain a fair amount, and take short cuts under pressure."
        motifs: [path, reeds]
        insight:
          title: "The clock decides your style"
          body: "With ten minutes to spare you listen, explain and offer a choice. With none, it is ‘Just get in the car.’ Children cope well with that mixture. What tends to get lost is the conversation you meant to have later, once everybody was calm."
        action:
          title: "Keep the promise of ‘later’"
          body: "When you have had to cut your child short, return to it that evening: ‘We were rushing this morning. What did you want to say?’ Once they know that later really comes, being hurried is easier to accept."
          goal: { title: "Return to a talk I had to cut short", category: love, perWeek: 2 }
      - id: high
        from: 4.25
        label: "A strongly guiding parent"
        meaning: "Warmth, reasons and a say for your child run through even your busy days."
        motifs: [lighthouse, wildflowers]
        insight:
          title: "Your words come back to you"
          body: "You overhear your child comforting a friend, or arguing with you, in phrases that are unmistakably yours. This way of parenting is slow, and it produces a person who expects reasons. It also takes a lot out of you, and it does not have to be done perfectly to work."
        action:
          title: "Have a good-enough evening"
          body: "Once a week, let nothing be a teaching moment. Serve something easy, watch something silly and allow small lapses to go by undiscussed, yours included. What you have built will hold, and you both get a rest."
          goal: { title: "Take a good-enough parenting evening", category: mind, perWeek: 1 }

  - key: connection
    name: "Showing warmth"
    description: "How often you show affection and make room for your child’s feelings."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "A quietly loving parent"
        meaning: "Your care seldom comes out as open affection or comfort."
        motifs: [cabin, lantern]
        insight:
          title: "Love in the form of a packed lunch"
          body: "You may say it through clean clothes, lifts and working late, and feel awkward when there are tears to deal with. An adult could read all that as devotion. Children are more literal, and often need it spelled out in words, a hug or a pleased look."
        action:
          title: "Put it where they can see it"
          body: "Find a form of affection you can manage without squirming: a note in a bag, a squeeze of the shoulder, ‘I like having you around.’ Offer it at a moment when your child has done nothing special."
          goal: { title: "Show my child open affection", category: love, perWeek: 5 }
      - id: middle
        from: 3
        label: "Warm when waters are calm"
        meaning: "Affection comes readily, and is harder to find when your child is being difficult."
        motifs: [campfire, reeds]
        insight:
          title: "Some feelings are easier to hug"
          body: "A sad child gets your sympathy at once. A whining, furious or sulking one is a different matter, particularly when the cause seems trivial. Yet it is often the same distress in less appealing clothes, and that is when they are least able to ask nicely for you."
        action:
          title: "Guess the feeling underneath"
          body: "Next time your child is being prickly, try one guess before any correction: ‘Long day?’ or ‘You were hoping it would be your turn.’ A wrong guess still shows that you are looking. Manners can be dealt with afterwards."
          goal: { title: "Name my child’s feeling first", category: love, perWeek: 3 }
      - id: high
        from: 4.4
        label: "Openly affectionate parent"
        meaning: "Your child gets frequent, unmistakable signs of love, in bad moods as well as good."
        motifs: [campfire, swans]
        insight:
          title: "Dinner can wait a minute"
          body: "You see the wobbling chin or the too-quiet entrance, and you turn off the hob. Your child does not have to wonder whether they are loved. Feeling so much alongside them has a price, though: their bad day can very easily become yours."
        action:
          title: "Ask what kind of comfort"
          body: "What soothes a child changes as they grow. When yours is upset, offer a short menu: a hug, a chat or some time alone with you nearby. Go with what they choose, even if it is the last one."
          goal: { title: "Let my child choose their comfort", category: love, perWeek: 2 }

  - key: reasoning
    name: "Giving reasons"
    description: "How often you set expectations ahead of time and help your child see the point of them."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Leaves reasons unsaid"
        meaning: "Your child usually hears what to do without hearing what it is for."
        motifs: [cairn, stepping-stones]
        insight:
          title: "Obvious to you, a mystery to them"
          body: "You know why wet towels cannot live on the floor, so it hardly seems worth saying. To a child, unexplained rules look like a list of things that happen to annoy you. That sort of rule tends to apply only while you are in the room."
        action:
          title: "Add a short ‘because’"
          body: "Attach a reason of ten words or fewer to one request a day: ‘Quietly on the stairs, because the neighbour works nights.’ Give it once. You are supplying information, and it does not open the matter for debate."
          goal: { title: "Give my child a short reason", category: love, perWeek: 5 }
      - id: middle
        from: 3
        label: "Explains the bigger rules"
        meaning: "You give reasons for what matters most, often once something has gone wrong."
        motifs: [path, bridge]
        insight:
          title: "Good reasons, awkward timing"
          body: "Your explanations tend to arrive just after the incident, when you are rattled and your child is busy feeling told off. Very little goes in at that point. The same words, offered on the way there, would have sounded like being let in on something."
        action:
          title: "Brief them at the door"
          body: "Just before a shop, a visit or an evening out, say what you expect and what makes it matter. Have your child tell it back in their own way. On the way home, mention whichever part they managed."
          goal: { title: "Explain what I expect in advance", category: love, perWeek: 3 }
      - id: high
        from: 4.4
        label: "Always ready with a why"
        meaning: "You consistently help your child understand rules and the effects of what they do."
        motifs: [lantern, path]
        insight:
          title: "Raising a small barrister"
          body: "Your child knows the thinking behind nearly every rule, and can spot when you break it yourself. They are getting principles to use in places you will never be. The hazard is length: you may have noticed their eyes glaze somewhere around your third good point."
        action:
          title: "Let them supply the reason"
          body: "When you feel an explanation coming on, turn it into a question: ‘Why do you think I’m going to say no?’ If the answer is roughly right, say so and stop there. What they work out stays with them longer."
          goal: { title: "Ask my child for the reason", category: love, perWeek: 3 }

  - key: voice
    name: "Giving a say"
    description: "How far your child’s views count in decisions that affect them."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Decides on a child’s behalf"
        meaning: "You make most choices for your child, large and small."
        motifs: [path, cairn]
        insight:
          title: "It is all arranged already"
          body: "The clothes, the weekend and the order of the evening are settled before your child hears of them. It is efficient, and you usually do know best. But choosing takes practice, and children with few decisions of their own sometimes make a stand over something as small as a fork."
        action:
          title: "Offer two options you like"
          body: "Once a day, give a choice where either answer suits you: wash before or after eating, this route or that. With a teenager, name the deadline and leave the method open. Then honour whatever they decide."
          goal: { title: "Offer my child a real choice", category: love, perWeek: 5 }
      - id: middle
        from: 3
        label: "Offers the smaller choices"
        meaning: "Your child has a say in everyday things, while rules and plans stay mostly with you."
        motifs: [bridge, stepping-stones]
        insight:
          title: "‘Are you sure you want that one?’"
          body: "You do ask, and you are happiest when they pick what you would have picked. If they head the other way, a little steering creeps in. Your child can probably tell which of your questions are real ones. The choices that turn out badly often teach the most."
        action:
          title: "Let a harmless mistake stand"
          body: "When your child makes a safe but doubtful choice, such as blowing their pocket money or wearing the wrong jumper, keep your eyebrows still. If they regret it, be sympathetic and leave the moral for them to find."
          goal: { title: "Let my child’s choice stand", category: love, perWeek: 2 }
      - id: high
        from: 4.2
        label: "Gives their child a real say"
        meaning: "Your child’s opinion is sought and can change what the family does."
        motifs: [birds, bridge]
        insight:
          title: "A seat at the table"
          body: "Plans in your home get discussed, and sometimes the youngest voice wins. Your child is learning that speaking up is worth the trouble. At the end of a long day, though, one more question can be a burden, and they may be relieved simply to be told what is for dinner."
        action:
          title: "Say whose decision it is"
          body: "Before a discussion starts, label it: ‘This one is yours’, ‘We’ll agree this together’ or ‘I want your view, and then I’ll decide.’ It spares your child the sting of losing a vote that was never being held."
          goal: { title: "Be clear about who decides", category: love, perWeek: 2 }

  - key: authoritarian
    name: "Commanding"
    description: "How much you rely on penalties, a raised voice or force to be obeyed. Researchers call this the authoritarian style."
    direction: higher-worse
    parts: [physical, scolding, punishing]
    bands:
      - id: low
        from: 1
        label: "Seldom pulls rank"
        meaning: "On average you make little use of pressure, though any physical punishment still matters."
        motifs: [reeds, tree]
        insight:
          title: "Being bigger is rarely your argument"
          body: "You could win most disputes by sheer rank, and you mostly choose slower ways. Onlookers may sometimes think you should come down harder. This score is an average of three habits, so look at each of them too: a rare smack or threat counts even when the rest is gentle."
        action:
          title: "Praise the opposite"
          body: "Think of the behaviour that most tempts you to get tough, and work out what its opposite looks like. Watch for that, however brief, and describe it back warmly: ‘You came the first time I called.’"
          goal: { title: "Praise the behaviour I want more of", category: love, perWeek: 4 }
      - id: middle
        from: 1.7
        label: "Pulls rank when pushed"
        meaning: "When gentler ways fail or you feel defied, you turn to pressure."
        motifs: [lighthouse, reeds]
        insight:
          title: "It is the tone that does it"
          body: "You can be patient about the mess itself. Then comes the eye-roll or the flat ‘No’, and suddenly the subject is who runs this house. From there neither of you can back down without losing face, and the mess is forgotten altogether."
        action:
          title: "Leave them a way to give in"
          body: "State what needs doing, then turn away and get on with something for a minute. Many children will comply once nobody is watching them surrender. If it is done with muttering, count it as done."
          goal: { title: "Ask, then give my child a minute", category: love, perWeek: 3 }
      - id: high
        from: 2.6
        label: "Leans hard on obedience"
        meaning: "Pressure and punishment are among your main ways of managing your child."
        motifs: [lantern, bridge]
        insight:
          title: "Quick results, hidden costs"
          body: "You may be strict because you know how unforgiving the world can be, and want your child ready for it. Fear does get fast results. It also teaches children to hide things and can hurt them lastingly. You can keep every one of your standards while changing how you enforce them."
        action:
          title: "Learn a second set of tools"
          body: "Dropping old methods is hard until you have others that work. Ask your child’s school or your doctor to recommend a parenting course, local or online, and give it an hour a week. Anything that causes pain or fear should stop now."
          goal: { title: "An hour learning calmer discipline", category: growth, perWeek: 1 }

  - key: physical
    name: "Physical punishment"
    description: "Whether you use smacking, force or the threat of them to make your child obey."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Disciplines without force"
        meaning: "You reported no physical punishment and no threats of it."
        motifs: [tree, swans]
        insight:
          title: "A line you keep"
          body: "Whatever else happens on a bad day, pain is not among your methods. If you were smacked yourself, you have changed something that may have run for generations. Your child is learning that being stronger does not entitle anyone to hurt."
        action:
          title: "Make it a rule for everyone"
          body: "Tell your child, in words that suit their age, that nobody is allowed to hurt them and that they can always come to you. Look for natural chances to repeat it, and make sure that anyone who minds them knows your position."
          goal: { title: "Remind my child they can come to me", category: love, perWeek: 1 }
      - id: middle
        from: 1.25
        label: "Force has crept in"
        meaning: "You have used or threatened physical punishment, which is unsafe for a child even when it is rare."
        motifs: [stepping-stones, cabin]
        support: child-harm
        insight:
          title: "The last resort is worth retiring"
          body: "Many loving parents were raised with smacks and reach for one when nothing else seems to work. Thank you for being truthful about it. Research links physical punishment with more difficult behaviour and more distress in children, and even the threat is frightening. Your child is safer with none at all."
        action:
          title: "Choose what you will do instead"
          body: "Promise your child that there will be no more smacking or threats of it. Settle on a replacement, such as a short pause to cool down followed by a small lost privilege, and remind yourself of it each morning. A parenting helpline or your doctor can help you make it stick."
          goal: { title: "Go over my no-smacking plan", category: love, perWeek: 7 }
      - id: high
        from: 1.75
        label: "Time to stop using force"
        meaning: "Physical punishment or the threat of it has become part of your discipline, and it puts your child at risk."
        motifs: [lighthouse, lantern]
        support: child-harm
        insight:
          title: "Your child needs to be safe with you"
          body: "Wanting a well-behaved child is a good aim, and hurting them is a dangerous way to pursue it. Force tends to grow as it stops working, and it can injure both body and trust. In many countries it is also against the law. Families do leave it behind, and yours can."
        action:
          title: "Stop today, and get backing"
          body: "Speak to your doctor or a parenting helpline today, describe what happens and ask for help with other methods. Until then, whenever you want to strike, see that your child is safe and walk away. For an injury, or if you fear losing control, ring the emergency services."
          goal: { title: "Get support for hands-off discipline", category: growth, perWeek: 2 }

  - key: scolding
    name: "Scolding"
    description: "How often you correct your child with a raised voice, sarcasm or criticism."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Corrects in a level voice"
        meaning: "You mostly put your child right without volume or ridicule."
        motifs: [jetty, heron]
        insight:
          title: "Your shout still means something"
          body: "Because you so seldom raise your voice, your child is likely to take notice on the rare day that you must. The rest of the time they can listen to what you are saying, since they are not occupied with how it is being said."
        action:
          title: "Agree a private signal"
          body: "Invent a sign with your child, such as a tug of the ear, that means ‘Rein it in’ when other people are around. Let them use it on you as well. Correction becomes something between allies, with no audience."
          goal: { title: "Correct my child discreetly", category: love, perWeek: 2 }
      - id: middle
        from: 2
        label: "Gets louder to be heard"
        meaning: "When asking has not worked, you turn up the volume or the sarcasm."
        motifs: [waterfall, reeds]
        insight:
          title: "They are waiting for the real one"
          body: "You ask nicely, ask nicely again, and then bellow, at which point things move. It seems to prove that only shouting works. Your child has drawn a matching conclusion: the first two are just announcements that a request is on its way."
        action:
          title: "Use your feet for the second ask"
          body: "If the first request gets nothing, go to where your child is and repeat it more softly than before. Wait there until they start. It is more effort for a week or two, and it teaches them that your ordinary voice counts."
          goal: { title: "Walk over instead of shouting", category: love, perWeek: 4 }
      - id: high
        from: 3.25
        label: "Scolds often and sharply"
        meaning: "Loud or cutting criticism is a frequent part of how you correct your child."
        motifs: [jetty, cabin]
        insight:
          title: "They keep the adjective"
          body: "You mean ‘Please try harder’, because you can see what they are capable of. What a child tends to keep is ‘lazy’ or ‘careless’, long after the occasion is forgotten. Your voice carries that much weight with them, which means that your kinder words will be kept too."
        action:
          title: "Describe only what a camera would see"
          body: "Correct with a fact and a next step: ‘The coat is on the floor. It goes on the hook.’ Leave out ‘always’, ‘never’ and any word for what sort of person they are. When one slips through, take it back aloud."
          goal: { title: "Correct my child without labels", category: love, perWeek: 5 }

  - key: punishing
    name: "Punishing first"
    description: "How readily you hand out penalties or close a discussion without hearing your child’s side."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Hears a child’s side first"
        meaning: "You usually find out what happened before deciding what to do about it."
        motifs: [heron, bridge]
        insight:
          title: "‘What happened?’ comes first"
          body: "More than once you have walked in on an open-and-shut case, asked a question and found that it was nothing of the kind. Your child expects a fair hearing from you. That makes the truth a reasonable thing to tell, even when it is unflattering."
        action:
          title: "Move on to making amends"
          body: "Once you have heard the story, add a second question: ‘What could you do to put it right?’ Help your child carry out the answer, whether that is a cloth, an apology or a share of the cost."
          goal: { title: "Help my child put something right", category: love, perWeek: 1 }
      - id: middle
        from: 2
        label: "Quick with a penalty at times"
        meaning: "When you are fed up, the consequence sometimes arrives ahead of the facts."
        motifs: [cairn, reeds]
        insight:
          title: "‘Right, that’s it’"
          body: "After enough noise you stop caring who started it, and confiscate whatever is nearest to their heart. It ends the episode. But when the penalty has nothing to do with the offence, your child spends the next hour thinking about your unfairness and hardly at all about their part."
        action:
          title: "Adjourn before you sentence"
          body: "Stop the behaviour, then say, ‘I’ll decide what happens once I’ve heard about it.’ Take ten minutes. Look for a consequence connected to the deed, so that a misused ball or phone is the thing that gets a rest."
          goal: { title: "Pause before giving a consequence", category: love, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Penalties before questions"
        meaning: "Punishment is often your first response, with little room for your child’s account."
        motifs: [stepping-stones, bridge]
        insight:
          title: "Running out of things to take away"
          body: "The treat has gone, the screen has gone, and the behaviour is still here. Penalties tell a child what to stop without showing what to do, and one with nothing left to lose has little reason to try. Sometimes what looks like defiance is a skill they do not have yet."
        action:
          title: "Offer a second take"
          body: "For everyday rudeness or carelessness, replace the penalty with ‘Let’s try that again.’ Have your child redo the entrance, the request or the task, showing them how if needed. When the new version is better, thank them and consider it closed."
          goal: { title: "Give my child a second try", category: love, perWeek: 4 }

  - key: permissive
    name: "Indulging"
    description: "How far you ask little of your child and let their wishes set the rules. Researchers call this the permissive style."
    direction: higher-worse
    parts: [pleasing, leniency]
    bands:
      - id: low
        from: 1
        label: "Keeps a firm framework"
        meaning: "Routines and expectations hold in your home, whatever your child would prefer that day."
        motifs: [cairn, tree]
        insight:
          title: "The evening runs on rails"
          body: "Meals, jobs and bedtime come round in much the same order, and few of them are up for discussion. Children often grumble at a framework like that and lean on it too. It does most good alongside plenty of warmth, so read this score next to your one for guiding."
        action:
          title: "Hand over an hour"
          body: "Put your child in charge of one hour at the weekend, within the bounds of safety and the budget. Follow their programme with good grace, however odd it is. You will learn what they would do with more freedom."
          goal: { title: "Let my child run an hour", category: love, perWeek: 1 }
      - id: middle
        from: 2.2
        label: "Easy-going, up to a point"
        meaning: "You let a fair amount slide, and tighten up when it has gone too far."
        motifs: [reeds, boat]
        insight:
          title: "Drift, crackdown, drift"
          body: "Standards ease pleasantly for a few weeks, until one evening you look at the floor or the clock and announce that things are going to change. The new regime lasts about as long as your annoyance. Your child may have learned simply to wait it out."
        action:
          title: "Make a small Sunday correction"
          body: "Once a week, in a good mood, ask yourself what has slipped and whether you mind. Bring back just one thing, and mention it to your child beforehand. Little adjustments made often can spare you both the big speeches."
          goal: { title: "Reset one routine that has slipped", category: love, perWeek: 1 }
      - id: high
        from: 3.2
        label: "A soft-hearted parent"
        meaning: "Your child’s happiness in the moment often outweighs routines and responsibilities."
        motifs: [balloon, campfire]
        insight:
          title: "Rules feel like spoiling the fun"
          body: "There is probably a lot of fun and affection in your home, and laying down the law can feel like a betrayal of that. Yet being in charge is a big job for a child, and many are calmer once an adult kindly takes it back."
        action:
          title: "Anchor the end of the day"
          body: "Start with a regular time for winding down on school nights, suited to your child’s age. Fill the run-up with what you are good at, like stories, chat or hot chocolate, and let the time itself stay put."
          goal: { title: "Keep a regular wind-down time", category: love, perWeek: 5 }

  - key: pleasing
    name: "Saying yes"
    description: "How often you grant your child’s wishes to spare them disappointment."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Comfortable refusing a treat"
        meaning: "Wanting something does not settle whether your child gets it."
        motifs: [lighthouse, cairn]
        insight:
          title: "Apparently everyone else is allowed"
          body: "You have heard that other children stay up later and own the newer version, and you have survived the news. Your child is getting regular practice at waiting and at being mildly disappointed. They are unlikely to thank you for about twenty years."
        action:
          title: "Spring a surprise yes"
          body: "Where the routine is solid, an exception is pure pleasure. Agree to something harmless that you would normally turn down, like pancakes for dinner or a walk in the dark. Call it a special occasion, and join in."
          goal: { title: "Give my child a surprise yes", category: love, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "A soft touch now and then"
        meaning: "You can refuse, except when you are feeling tender or guilty."
        motifs: [wildflowers, reeds]
        insight:
          title: "Just this once, again"
          body: "You allow the extra episode because you were cross earlier, or buy the thing because you worked late. Each exception is a kindness. It is worth noticing whose discomfort it eases, since a treat sometimes has more to do with your week than with theirs."
        action:
          title: "Keep a wish list together"
          body: "When your child asks for something, take the wish seriously and add it to a list for birthdays or saving up. Talk about what they like in it. They get your interest straight away, and you both find out which wants last."
          goal: { title: "Put a want on my child’s wish list", category: love, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Hates to disappoint a child"
        meaning: "You usually find a way to give your child what they ask for."
        motifs: [campfire, wildflowers]
        insight:
          title: "That face undoes you"
          body: "One crestfallen look and you are making a second dinner or reaching for your wallet. Their delight is lovely, if brief. What your child gets less of is the discovery that they can want something badly, go without and be all right ten minutes later."
        action:
          title: "Time the recovery"
          body: "Turn down one small request, gently, and offer no consolation prize. Stay nearby and glance at the clock. See how long it really takes before your child is chatting again, and compare that with what you had feared."
          goal: { title: "Let a small disappointment pass", category: love, perWeek: 3 }

  - key: leniency
    name: "Asking little"
    description: "How often you excuse your child from jobs, manners and responsibilities that suit their age."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Expects a child to pitch in"
        meaning: "Your child has real responsibilities, and you see that they are met."
        motifs: [windmill, path]
        insight:
          title: "Crew, with no passengers"
          body: "It would often be faster to clear the table yourself, and you still wait while it is done at a crawl. Underneath the sighing, your child is finding out that they are useful, and that a home runs on somebody’s effort."
        action:
          title: "Say what difference it made"
          body: "Jobs that are expected can go unmentioned unless they are missed. Tell your child the effect of one they did: ‘Because you sorted that, I got to sit down.’ It turns a duty into something they have given you."
          goal: { title: "Thank my child for a routine job", category: love, perWeek: 3 }
      - id: middle
        from: 2.25
        label: "Lets some duties slide"
        meaning: "You have expectations, and often waive them when your child is tired or busy."
        motifs: [reeds, windmill]
        insight:
          title: "They have had a long day, after all"
          body: "In principle the job is theirs. In practice they look so worn out, or so happily occupied, that you pick it up on your way past. Since there is nearly always a reason, your child may be honestly surprised to hear that it was ever their job."
        action:
          title: "Give company and keep the task"
          body: "When you are tempted to let your child off, offer to do it alongside them with some music on. They still get your tenderness, and they also find out that a person can be tired and finish something."
          goal: { title: "Do a chore alongside my child", category: love, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Asks little of their child"
        meaning: "You do most things for your child and expect little in return."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Running a very nice hotel"
          body: "Plates vanish, clothes reappear and a rude remark is put down to tiredness. You may feel that childhood is short and the chores will come soon enough. Meanwhile you get worn out, and your child misses the particular pride of being counted on."
        action:
          title: "Give them a job that matters"
          body: "Hand your child one daily task that the household really depends on, sized to their age: laying out spoons, pairing socks, cooking the rice. When they complain, be friendly and leave it undone until they do it."
          goal: { title: "Keep my child to one daily job", category: love, perWeek: 5 }

items:
  - { scale: connection, text: "I show affection out of the blue, for no particular reason." }
  - { scale: pleasing, text: "Bedtime ends up being whenever they feel like it." }
  - { scale: reasoning, text: "Even in a rush, my no comes with a reason." }
  - { scale: scolding, text: "I raise my voice to get things moving." }
  - { scale: voice, text: "I let their choice stand, even when I would have chosen differently." }
  - { scale: punishing, text: "I decide on a punishment before hearing their side." }
  - { scale: connection, text: "I stop what I am doing when I can see they have had a bad day." }
  - { scale: physical, text: "I threaten a smack to get them to do as they are told.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: reasoning, text: "Before a new situation, we go over what I expect." }
  - { scale: leniency, text: "I do their share of the tidying for them." }
  - { scale: voice, text: "I arrange their free time without asking what they would like.", reverse: true }
  - { scale: scolding, text: "I use sarcasm to show what I think of their behaviour." }
  - { scale: connection, text: "I brush off their upsets when the cause seems trivial to me.", reverse: true }
  - { scale: pleasing, text: "If they dislike the meal or the plan, I come up with another." }
  - { scale: punishing, text: "Questioning my decision gets them into more trouble." }
  - { scale: reasoning, text: "Once things are calm, we look at how their behaviour affected someone else." }
  - { scale: physical, text: "If a warning is ignored, I follow it with a smack or a slap.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: voice, text: "A good argument from them changes my mind." }
  - { scale: pleasing, text: "I say yes to treats because I hate to see them disappointed." }
  - { scale: scolding, text: "I give them a sharp telling-off in front of other people." }
  - { scale: connection, text: "I stay warm towards them while they are in a foul mood." }
  - { scale: leniency, text: "I let them off a responsibility when they are not in the mood." }
  - { scale: reasoning, text: "I expect them to work out for themselves what a rule is for.", reverse: true }
  - { scale: punishing, text: "My first response to a slip is to confiscate or cancel something." }
  - { scale: physical, text: "I grip or yank them hard enough to hurt, to show who is in charge.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: voice, text: "When a problem keeps coming up, I ask for their ideas on solving it." }
  - { scale: leniency, text: "I have them finish what needs doing before the fun starts.", reverse: true }
  - { scale: scolding, text: "I call them things like lazy or careless to make them try harder." }
  - { scale: reasoning, text: "After a mistake, we work out what they could do next time." }
  - { scale: physical, text: "Serious misbehaviour gets a punishment that physically hurts.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: pleasing, text: "I have them wait for something they want, even if they sulk.", reverse: true }
  - { scale: voice, text: "I let them do a task their own way, even if it is slower." }
  - { scale: punishing, text: "I come down hard on small things so that bigger ones never start." }
  - { scale: leniency, text: "When they are rude, I make excuses for them." }
  - { scale: connection, text: "I tell them something specific that I like about who they are." }
